import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { CredentialStatus } from '@/shared/enums';
import type { ReasonBody } from '@/shared/schemas/common';
import type { CredentialReview, QueuedCredential } from '@/shared/schemas/credentials';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem, useCachedListItem } from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';

const SUCCESS_KEYS = {
  verify: 'credentials.review.verified',
  reject: 'credentials.review.rejected',
  revoke: 'credentials.review.revoked',
} as const;

/** With the status in the path, the queue is not stored on the phone as `/credentials` is. */
function getQueuePath(status: CredentialStatus): string {
  return `/credentials?status=${status}`;
}

export function useCredentialQueue(status: CredentialStatus): ApiList<QueuedCredential> {
  return useApiList(getQueuePath(status));
}

/** `status` names the cached list that supplies the data until the response arrives. */
export function useCredentialReview(
  id: string,
  status: CredentialStatus,
): ApiQuery<CredentialReview> {
  const queued = useCachedListItem<QueuedCredential>(getQueuePath(status), id);
  return useApiQuery<CredentialReview>(`/credentials/${id}`, {
    placeholder: queued && { ...queued, previousRejectReason: null, history: [] },
  });
}

export function useReviewCredential(
  { id, fileKey }: QueuedCredential,
  decision: keyof typeof SUCCESS_KEYS,
): ApiAction<Partial<ReasonBody>, QueuedCredential> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<Partial<ReasonBody>, QueuedCredential>({
    request: (api, body) =>
      api.post(`/credentials/${id}/${decision}`, { ...body, expectedFileKey: fileKey }),
    successMessage: t(SUCCESS_KEYS[decision]),
    onSuccess: () => removeCachedItem(queryClient, getQueuePath('pending'), id),
  });
}
