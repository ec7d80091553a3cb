import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import { DISTANCE_UNIT_BY_COUNTRY } from '@/shared/rules/country';
import { calculateDistanceMeters, roundUpDistance } from '@/shared/rules/distance';
import type { CandidateProfile, CandidateSummary } from '@/shared/schemas/profiles';

type CandidateName = Pick<CandidateRow, 'firstName' | 'lastName'>;

export function getFullName({ firstName, lastName }: CandidateName): string {
  return `${firstName} ${lastName}`;
}

/** "Maya T." */
export function getAbbreviatedName({ firstName, lastName }: CandidateName): string {
  const [initial] = lastName;
  return `${firstName} ${initial}.`;
}

export function serializeCandidateProfile(candidate: CandidateRow): CandidateProfile {
  const { travelArea, isActive, ...profile } = candidate;
  return profile;
}

/** `nameFormat` is 'full' only for an office that the candidate booked with or applied to. */
export function serializeCandidateSummary(
  candidate: CandidateRow,
  office: OfficeRow,
  nameFormat: 'full' | 'abbreviated',
): CandidateSummary {
  const distanceUnit = DISTANCE_UNIT_BY_COUNTRY[office.country];
  return {
    id: candidate.userId,
    name: nameFormat === 'full' ? getFullName(candidate) : getAbbreviatedName(candidate),
    profession: candidate.profession,
    approximateDistance: roundUpDistance(calculateDistanceMeters(candidate, office), distanceUnit),
    distanceUnit,
    yearsOfExperience: candidate.yearsOfExperience,
    software: candidate.software,
    introduction: candidate.introduction,
  };
}
