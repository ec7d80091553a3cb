import { z } from 'zod';
import {
  CREDENTIAL_STATUSES,
  type CredentialStatus,
  type CredentialType,
  type Language,
  type Profession,
} from '@/shared/enums';
import { isRegionCode } from '@/shared/regions';
import { isLicensedProfession } from '@/shared/rules/credentials';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  pageQuerySchema,
  reasonSchema,
} from './common';
import { addFieldError } from './field-errors';

const MAX_NUMBER_LENGTH = 40;

export interface CredentialFieldsInput {
  type: CredentialType;
  region: string;
  number?: string;
  expiresOn: string;
}
export type CredentialFields = Required<CredentialFieldsInput>;

/** The text fields of an upload. `today` is in the candidate's home zone. */
export function createCredentialFieldsSchema(
  profession: Profession,
  today: string,
): z.ZodType<CredentialFields, CredentialFieldsInput> {
  const unexpiredDateSchema = dateSchema.superRefine((expiresOn, context) => {
    if (expiresOn >= today) return;
    addFieldError(context, {
      code: 'expiry_in_past',
      message: `expiresOn (${expiresOn}) must not be before today (${today})`,
    });
  });
  const fields = {
    region: z.string().trim().toUpperCase().min(1).refine(isRegionCode, 'unknown region code'),
    number: createRequiredTextSchema(MAX_NUMBER_LENGTH),
    expiresOn: z.string().min(1).pipe(unexpiredDateSchema),
  };
  const licenseNumberSchema = isLicensedProfession(profession)
    ? fields.number
    : createTextSchema(MAX_NUMBER_LENGTH).default('');
  return z.discriminatedUnion('type', [
    z.object({ ...fields, type: z.literal('license'), number: licenseNumberSchema }),
    z.object({ ...fields, type: z.literal('cpr') }),
  ]);
}

export const credentialQuerySchema = pageQuerySchema.extend({
  status: z.enum(CREDENTIAL_STATUSES).optional(),
});
export type CredentialQuery = z.output<typeof credentialQuerySchema>;

export const credentialPageParamsSchema = idParamsSchema.extend({
  pageNumber: z.coerce.number().int().min(1),
});

/** `expectedFileKey` names the upload that the coordinator saw. */
export const verifyCredentialSchema = z.object({
  expectedFileKey: z.string().max(100).optional(),
});
export const rejectCredentialSchema = verifyCredentialSchema.extend({ reason: reasonSchema });

/** A credential as an office sees it. */
export interface VerifiedCredential {
  id: string;
  type: CredentialType;
  /** The candidate's profession at upload. A license counts only for this profession. */
  profession: Profession;
  region: string;
  /** Empty for a certificate, diploma or reference letter without a number. */
  number: string;
  expiresOn: string;
  pageCount: number;
}

/** Timestamps carry the offset of the candidate's home zone. */
export interface Credential extends VerifiedCredential {
  candidateId: string;
  fileKey: string;
  status: CredentialStatus;
  /** The reason for a rejection or a revocation. */
  rejectReason: string | null;
  /** The time of the latest upload. */
  createdAt: string;
  reviewedAt: string | null;
}

/** An item of the coordinator's queue. */
export interface QueuedCredential extends Credential {
  candidateName: string;
  candidateLanguage: Language;
}

export interface CredentialReview extends QueuedCredential {
  /** The reason for which an earlier upload of this credential was rejected or revoked. */
  previousRejectReason: string | null;
  /** The candidate's other credentials, newest first. */
  history: Credential[];
}

/** An office that has read one of the candidate's files. */
export interface CredentialReader {
  id: string;
  name: string;
  city: string;
  lastReadAt: string;
}
