import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDocument } from '@/lib/device/documents-photo';
import { useServices } from '@/lib/device/services';
import { findCredentialGaps, type CredentialGap } from '@/shared/rules/credentials';
import { MINUTE_MS } from '@/shared/rules/time';
import type {
  Credential,
  CredentialFieldsInput,
  CredentialReader,
} from '@/shared/schemas/credentials';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem, updateCachedLists } from './api-cache';
import { useApiList, type ApiList } from './api-query';
import { useToday } from './time';
import { useCandidateProfile } from './user';

export interface CredentialUpload extends CredentialFieldsInput {
  file: LocalDocument;
}

interface UploadAction extends ApiAction<CredentialUpload, Credential> {
  /** The fraction of the request body that has been sent, from 0 to 1. */
  progress: number;
}

const CREDENTIALS_PATH = '/credentials';
// Enough for the largest file at about 0.5 Mbit/s.
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function useCredentials(): ApiList<Credential> {
  return useApiList(CREDENTIALS_PATH);
}

/** What keeps the candidate from accepting any shift today. Undefined until the list loads. */
export function useCredentialGaps(): CredentialGap<Credential>[] | undefined {
  const { profession } = useCandidateProfile();
  const today = useToday();
  const { data: credentials } = useCredentials();
  return credentials && findCredentialGaps(credentials, { profession, region: null, date: today });
}

export function useCredentialReaders(): ApiList<CredentialReader> {
  return useApiList('/me/credential-readers');
}

export function useUploadCredential(id: string): UploadAction {
  const { t } = useTranslation();
  const { documents } = useServices();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const action = useApiAction<CredentialUpload, Credential>({
    request: (api, { file, ...fields }) => {
      const body = documents.createUploadBody(file);
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      setProgress(0);
      return api.post(`/credentials/${id}/file`, body, {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      });
    },
    successMessage: t('credentials.form.sent'),
    onSuccess: (credential) =>
      updateCachedLists<Credential>(queryClient, CREDENTIALS_PATH, (items) => [
        credential,
        ...items.filter((item) => item.id !== id),
      ]),
  });
  return { ...action, progress };
}

export function useRemoveCredential(id: string): ApiAction<void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api) => api.delete(`/credentials/${id}`),
    successMessage: t('credentials.list.removed'),
    onSuccess: () => removeCachedItem(queryClient, CREDENTIALS_PATH, id),
  });
}
