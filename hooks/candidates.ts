import type { Profession } from '@/shared/enums';
import type { AvailabilityCounts, AvailableBlock } from '@/shared/schemas/availability';
import type { CandidateDetail } from '@/shared/schemas/candidates';
import { useCachedListItem } from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';

export function useAvailableBlocks(profession: Profession, date: string): ApiList<AvailableBlock> {
  return useApiList('/availability/search', {
    params: { profession, startDate: date, endDate: date },
  });
}

/** Empty until the counts of the 7 days from `startDate` are loaded. */
export function useAvailabilityCounts(
  profession: Profession,
  startDate: string,
): AvailabilityCounts {
  const params = { profession, startDate };
  return useApiQuery<AvailabilityCounts>('/availability/counts', { params }).data ?? {};
}

/** The blocks that cover one of the office's open shifts. */
export function useShiftAvailability(shiftId: string): ApiList<AvailableBlock> {
  return useApiList(`/shifts/${shiftId}/availability`);
}

/** Until the response arrives, `data` is the cached favorite or the candidate of `block`. */
export function useCandidate(id: string, block?: AvailableBlock): ApiQuery<CandidateDetail> {
  const favorite = useCachedListItem<CandidateDetail>('/favorites', id);
  const placeholder = favorite ?? (block && { ...block.candidate, lastShift: null });
  return useApiQuery(`/candidates/${id}`, { placeholder });
}
