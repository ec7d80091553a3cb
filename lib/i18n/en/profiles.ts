import type { ProfileErrorCode } from '@/shared/error-codes/profiles';

export const profiles = {};

export const profileErrors: Record<ProfileErrorCode, string> = {};
