import type { PrivacyErrorCode } from '@/shared/error-codes/privacy';

export const privacy = {};

export const privacyErrors: Record<PrivacyErrorCode, string> = {};
