import type { CredentialRow } from '@/drizzle/schema/credentials';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import { formatTimestamp } from '@/server/core/time-zone';
import { getFullName } from '@/server/profiles/serialize-candidate';
import type { Language } from '@/shared/enums';
import type {
  Credential,
  QueuedCredential,
  VerifiedCredential,
} from '@/shared/schemas/credentials';

export interface CredentialWithCandidate {
  credential: CredentialRow;
  candidate: CandidateRow;
  candidateLanguage: Language;
}

export function serializeVerifiedCredential(credential: CredentialRow): VerifiedCredential {
  const { id, type, profession, region, number, expiresOn, pageCount } = credential;
  return { id, type, profession, region, number, expiresOn, pageCount };
}

export function serializeCredential(credential: CredentialRow, timezone: string): Credential {
  return {
    ...serializeVerifiedCredential(credential),
    candidateId: credential.candidateId,
    fileKey: credential.fileKey,
    status: credential.status,
    rejectReason: credential.rejectReason,
    createdAt: formatTimestamp(credential.createdAt, timezone),
    reviewedAt: credential.reviewedAt && formatTimestamp(credential.reviewedAt, timezone),
  };
}

export function serializeQueuedCredential({
  credential,
  candidate,
  candidateLanguage,
}: CredentialWithCandidate): QueuedCredential {
  return {
    ...serializeCredential(credential, candidate.timezone),
    candidateName: getFullName(candidate),
    candidateLanguage,
  };
}
