import type { Earnings, EarningsQuery } from '@/shared/schemas/earnings';
import { useApiQuery, type ApiQuery } from './api-query';

export function useEarnings(params: EarningsQuery): ApiQuery<Earnings> {
  return useApiQuery('/earnings', { params });
}
