import type { BadgeCounts } from '@/shared/schemas/badges';
import { useApiQuery } from './api-query';

export function useBadgeCounts(): BadgeCounts {
  return useApiQuery<BadgeCounts>('/me/badges').data ?? {};
}
