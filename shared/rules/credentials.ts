import {
  CREDENTIAL_TYPES,
  type CredentialStatus,
  type CredentialType,
  type Profession,
} from '@/shared/enums';
import { addYear, countDaysBetween } from './calendar';
import { DAY_MS } from './time';

export const EXPIRY_REMINDER_DAYS = 30;
/** How long after the end of a booked shift its office can read the candidate's files. */
export const FILE_ACCESS_PERIOD_MS = 30 * DAY_MS;

const LICENSED_PROFESSIONS: readonly Profession[] = ['hygienist', 'associate_dentist', 'efda'];

/** The fields that the rules read, common to a database row and an API response. */
interface CredentialFacts {
  type: CredentialType;
  profession: Profession;
  region: string;
  expiresOn: string;
  status: CredentialStatus;
}

export interface CredentialRequirement {
  profession: Profession;
  /** The office's province or state. Null accepts a license from any region. */
  region: string | null;
  /** The shift's local start date. */
  date: string;
}

type CredentialGapReason = 'missing' | 'pending' | 'rejected' | 'expired';

export interface CredentialGap<Item> {
  type: CredentialType;
  reason: CredentialGapReason;
  /** The credential that `reason` describes. Undefined when the reason is 'missing'. */
  credential?: Item;
}

/** Other professions may present a certificate, diploma or reference letter from any region. */
export function isLicensedProfession(profession: Profession): boolean {
  return LICENSED_PROFESSIONS.includes(profession);
}

/** 'qualification' is the license type of a profession that may hold no license. */
export function getCredentialKind({
  type,
  profession,
}: Pick<CredentialFacts, 'type' | 'profession'>): CredentialType | 'qualification' {
  return type === 'license' && !isLicensedProfession(profession) ? 'qualification' : type;
}

/** A diploma or reference letter has no expiry date, so its form presets one a year ahead. */
export function getPresetExpiryDate(
  credential: Pick<CredentialFacts, 'type' | 'profession'>,
  today: string,
): string | undefined {
  if (getCredentialKind(credential) !== 'qualification') return undefined;
  return addYear(today);
}

/** A credential is valid through its expiry date, whether or not the expiry task has run. */
function getStatusOnDate(credential: CredentialFacts, date: string): CredentialStatus {
  const { status, expiresOn } = credential;
  return status !== 'rejected' && expiresOn < date ? 'expired' : status;
}

/** False for a license that was uploaded before a change of profession. */
export function isForProfession(credential: CredentialFacts, profession: Profession): boolean {
  return credential.type === 'cpr' || credential.profession === profession;
}

function isApplicable(
  credential: CredentialFacts,
  { profession, region }: Omit<CredentialRequirement, 'date'>,
): boolean {
  if (!isForProfession(credential, profession)) return false;
  return (
    region === null || getCredentialKind(credential) !== 'license' || credential.region === region
  );
}

/** One gap for each credential type that does not meet `requirement`. No gap allows Accept. */
export function findCredentialGaps<Item extends CredentialFacts>(
  credentials: Item[],
  requirement: CredentialRequirement,
): CredentialGap<Item>[] {
  return CREDENTIAL_TYPES.flatMap((type): CredentialGap<Item>[] => {
    const findByStatus = (status: CredentialStatus): Item | undefined =>
      credentials.find(
        (credential) =>
          credential.type === type &&
          isApplicable(credential, requirement) &&
          getStatusOnDate(credential, requirement.date) === status,
      );

    if (findByStatus('verified')) return [];
    for (const reason of ['pending', 'rejected', 'expired'] as const) {
      const credential = findByStatus(reason);
      if (credential) return [{ type, reason, credential }];
    }
    return [{ type, reason: 'missing' }];
  });
}

/** A missing credential, else one that needs another upload, else one that awaits review. */
export function findPrimaryGap<Item>(gaps: CredentialGap<Item>[]): CredentialGap<Item> | undefined {
  return (
    gaps.find(({ reason }) => reason === 'missing') ??
    gaps.find(({ reason }) => reason !== 'pending') ??
    gaps[0]
  );
}

/** Whether `credentials` has one with `status` that replaces `credential` after its expiry. */
export function hasRenewal(
  credential: CredentialFacts,
  credentials: CredentialFacts[],
  status: 'pending' | 'verified',
): boolean {
  return credentials.some(
    (other) =>
      other.status === status &&
      other.type === credential.type &&
      other.expiresOn > credential.expiresOn &&
      isApplicable(other, credential),
  );
}

/** True from the day of the expiry reminder until a renewal is verified. */
export function isDueForRenewal(
  credential: CredentialFacts,
  credentials: CredentialFacts[],
  { profession, today }: { profession: Profession; today: string },
): boolean {
  return (
    isForProfession(credential, profession) &&
    (credential.status === 'verified' || credential.status === 'expired') &&
    countDaysBetween(today, credential.expiresOn) <= EXPIRY_REMINDER_DAYS &&
    !hasRenewal(credential, credentials, 'verified')
  );
}
