import type { CoordinatorErrorCode } from '@/shared/error-codes/coordinator';

export const coordinator = {};

export const coordinatorErrors: Record<CoordinatorErrorCode, string> = {};
