import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { UserBlock } from '@/shared/schemas/blocks';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem } from './api-cache';
import { useApiList, type ApiList } from './api-query';
import { useUser } from './user';

type BlockTarget = Pick<UserBlock, 'id' | 'name'>;

export function useUserBlocks(): ApiList<UserBlock> {
  return useApiList('/blocks');
}

/** Returns a function that asks for confirmation, then blocks an office or a candidate. */
export function useConfirmBlock(): (target: BlockTarget, onBlocked?: () => void) => void {
  const { t } = useTranslation();
  const { office } = useUser();
  const blockUser = useApiAction<string, UserBlock>({
    request: (api, id) => api.put(`/blocks/${id}`),
    successMessage: ({ name }) => t('blocks.blockedToast', { name }),
  });

  return ({ id, name }, onBlocked) => {
    const confirmation = {
      title: t('blocks.confirmTitle', { name }),
      body: t(office ? 'blocks.office.confirmBody' : 'blocks.candidate.confirmBody'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
    };
    blockUser.confirmAndRun(confirmation, id, { onSuccess: () => onBlocked?.() });
  };
}

export function useUnblockUser({ id, name }: BlockTarget): ApiAction<void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api) => api.delete(`/blocks/${id}`),
    successMessage: t('blocks.unblockedToast', { name }),
    onSuccess: () => removeCachedItem(queryClient, '/blocks', id),
  });
}
