import type { AvailabilityErrorCode } from '@/shared/error-codes/availability';

export const availability = {};

export const availabilityErrors: Record<AvailabilityErrorCode, string> = {};
