import type { JobErrorCode } from '@/shared/error-codes/jobs';

export const jobs = {};

export const jobErrors: Record<JobErrorCode, string> = {};
