import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/i18n/use-format';
import { SEARCH_RADIUS_METERS } from '@/shared/rules/availability';
import { addDays, getWeekStart } from '@/shared/rules/calendar';
import type {
  AvailabilityBlock,
  AvailabilityCalendar,
  AvailabilityFormValues,
  DeletionScope,
} from '@/shared/schemas/availability';
import type { CandidateProfile } from '@/shared/schemas/profiles';
import { useApiAction, type ApiAction } from './api-action';
import { useApiQuery, type ApiQuery } from './api-query';
import { useCacheUser, useDistanceUnit } from './user';

const CALENDAR_PATH = '/availability/calendar';

function updateCachedBlocks(
  queryClient: QueryClient,
  updateBlocks: (blocks: AvailabilityBlock[]) => AvailabilityBlock[],
): void {
  queryClient.setQueryData<AvailabilityCalendar>(
    [CALENDAR_PATH],
    (calendar) => calendar && { ...calendar, blocks: updateBlocks(calendar.blocks) },
  );
}

/** "50 km", or its equivalent in the user's unit. */
export function useSearchRadiusText(): string {
  return useFormat().formatDistance(SEARCH_RADIUS_METERS, useDistanceUnit());
}

/** "Jan 11 – Jan 17", for the week that contains `date`. */
export function useWeekTitle(date: string): string {
  const { formatDateRange } = useFormat();
  const weekStart = getWeekStart(date);
  return formatDateRange(weekStart, addDays(weekStart, 6));
}

export function useAvailabilityCalendar(): ApiQuery<AvailabilityCalendar> {
  return useApiQuery(CALENDAR_PATH);
}

export function useSaveAvailability(
  mode: 'create' | 'update',
): ApiAction<AvailabilityFormValues, AvailabilityBlock> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<AvailabilityFormValues, AvailabilityBlock>({
    request: (api, values) =>
      mode === 'create'
        ? api.post('/availability', values)
        : api.put(`/availability/${values.id}`, values),
    successMessage: ({ broadcast }) =>
      t(broadcast ? 'availability.savedToast' : 'availability.savedHiddenToast'),
    onSuccess: (block) =>
      updateCachedBlocks(queryClient, (blocks) => [
        ...blocks.filter(({ id }) => id !== block.id),
        block,
      ]),
  });
}

export function useDeleteAvailability(blockId: string): ApiAction<DeletionScope> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<DeletionScope, { deletedIds: string[] }>({
    request: (api, scope) =>
      api.delete(`/availability/${blockId}`, undefined, { params: { scope } }),
    successMessage: t('availability.deletedToast'),
    onSuccess: ({ deletedIds }) =>
      updateCachedBlocks(queryClient, (blocks) =>
        blocks.filter(({ id }) => !deletedIds.includes(id)),
      ),
  });
}

export function useSetBroadcast(): ApiAction<boolean> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const cacheUser = useCacheUser();
  return useApiAction<boolean, CandidateProfile>({
    request: (api, broadcastOn) => api.put('/me/broadcast', { broadcastOn }),
    successMessage: ({ broadcastOn }) =>
      t(broadcastOn ? 'availability.broadcast.onToast' : 'availability.broadcast.offToast'),
    onSuccess(candidateProfile) {
      cacheUser({ candidateProfile });
      updateCachedBlocks(queryClient, (blocks) =>
        blocks.map((block) => ({ ...block, broadcast: candidateProfile.broadcastOn })),
      );
    },
  });
}
