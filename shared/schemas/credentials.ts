import type { CredentialStatus, CredentialType, Profession } from '@/shared/enums';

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
