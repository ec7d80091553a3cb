import type { ClockErrorCode } from '@/shared/error-codes/clock';

export const clock = {};

export const clockErrors: Record<ClockErrorCode, string> = {};
