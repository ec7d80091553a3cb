import type { CredentialErrorCode } from '@/shared/error-codes/credentials';

export const credentials = {};

export const credentialErrors: Record<CredentialErrorCode, string> = {};
