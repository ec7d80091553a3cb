import type { CandidateReliability, OfficeReliability } from '@/shared/schemas/reliability';
import { useApiQuery, type ApiQuery } from './api-query';

export function useOwnReliability(): ApiQuery<CandidateReliability> {
  return useApiQuery('/me/reliability');
}

export function useOfficeReliability(officeId: string): ApiQuery<OfficeReliability> {
  return useApiQuery(`/offices/${officeId}/reliability`);
}
