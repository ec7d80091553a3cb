import type { SupportErrorCode } from '@/shared/error-codes/support';

export const support = {};

export const supportErrors: Record<SupportErrorCode, string> = {};
