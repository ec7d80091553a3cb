import type { CredentialType } from '@/shared/enums';
import type { Credential, CredentialFields } from '@/shared/schemas/credentials';

/** The initial values of the upload form. With `id`, the upload replaces that credential. */
export type CredentialPrefill = Partial<CredentialFields> & {
  type: CredentialType;
  id?: string;
  rejectReason?: string | null;
};

export function getRenewalPrefill({ type, region, number }: Credential): CredentialPrefill {
  // A renewed license keeps its number. Each CPR course issues a new one.
  return type === 'license' ? { type, region, number } : { type, region };
}

export function getReplacementPrefill(credential: Credential): CredentialPrefill {
  const { id, type, region, number, expiresOn, rejectReason } = credential;
  return { id, type, region, number, expiresOn, rejectReason };
}
