import type { ShiftErrorCode } from '@/shared/error-codes/shifts';

export const shifts = {};

export const shiftErrors: Record<ShiftErrorCode, string> = {};
