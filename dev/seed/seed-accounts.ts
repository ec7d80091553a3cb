import type { Context } from '@/server/core/context';
import { getDateInZone } from '@/server/core/time-zone';
import { DAY_MS } from '@/shared/rules/time';
import {
  insertCandidate,
  insertOffice,
  type CandidateAccount,
  type OfficeAccount,
} from '../factories/accounts';
import type { CandidateData, CityCandidates } from './data/candidates';
import type { CityData } from './data/cities';
import { PRACTICE_DETAILS, type CityOffices, type OfficeData } from './data/offices';
import { backdateContext } from './seed-time';

type SeededOffice = OfficeAccount & Pick<OfficeData, 'shiftNotes'>;

export interface SeededCity
  extends CityData, CityOffices<SeededOffice>, CityCandidates<CandidateAccount> {
  /** The current date in the city's zone. */
  today: string;
}

/** Greater than the age of every other seeded record. */
export const ACCOUNT_AGE_MS = 90 * DAY_MS;

function createEmailAddress(name: string): string {
  return `${name.toLowerCase().replaceAll(' ', '.')}@cuspday.test`;
}

async function seedOffices(
  context: Context,
  { location, areaCode, officeData }: CityData,
): Promise<CityOffices<SeededOffice>> {
  let officeCount = 0;

  async function seedOffice({ shiftNotes, ...values }: OfficeData): Promise<SeededOffice> {
    const index = officeCount++;
    const office = await insertOffice(context, {
      ...location,
      ...PRACTICE_DETAILS[index % PRACTICE_DETAILS.length],
      email: createEmailAddress(values.name),
      contactPhone: `+1${areaCode}55501${40 + index}`,
      ...values,
    });
    return { ...office, shiftNotes };
  }

  return {
    office: await seedOffice(officeData.office),
    otherOffice: await seedOffice(officeData.otherOffice),
    blockedOffice: await seedOffice(officeData.blockedOffice),
    additionalOffices: await Promise.all(officeData.additionalOffices.map(seedOffice)),
  };
}

async function seedCandidates(
  context: Context,
  { location, areaCode, candidateData }: CityData,
): Promise<CityCandidates<CandidateAccount>> {
  let candidateCount = 0;

  function seedCandidate(values: CandidateData): Promise<CandidateAccount> {
    const index = candidateCount++;
    return insertCandidate(context, {
      ...location,
      email: createEmailAddress(values.firstName),
      phone: `+1${areaCode}55501${50 + index}`,
      broadcastOn: values !== candidateData.unverifiedHygienist,
      ...values,
    });
  }

  return {
    hygienist: await seedCandidate(candidateData.hygienist),
    otherHygienist: await seedCandidate(candidateData.otherHygienist),
    noShowHygienist: await seedCandidate(candidateData.noShowHygienist),
    unverifiedHygienist: await seedCandidate(candidateData.unverifiedHygienist),
    assistant: await seedCandidate(candidateData.assistant),
    blockedCandidate: await seedCandidate(candidateData.blockedCandidate),
    deletionRequester: await seedCandidate(candidateData.deletionRequester),
    additionalCandidates: await Promise.all(candidateData.additionalCandidates.map(seedCandidate)),
  };
}

export function listOffices(city: SeededCity): SeededOffice[] {
  return [city.office, city.otherOffice, ...city.additionalOffices, city.blockedOffice];
}

/** The verified candidates that the office test login finds in its search. */
export function listBookableCandidates(city: SeededCity): CandidateAccount[] {
  const { hygienist, otherHygienist, noShowHygienist, assistant, additionalCandidates } = city;
  return [hygienist, otherHygienist, noShowHygienist, assistant, ...additionalCandidates];
}

export async function seedAccounts(context: Context, cityData: CityData): Promise<SeededCity> {
  const signUpContext = backdateContext(context, ACCOUNT_AGE_MS);
  return {
    ...cityData,
    ...(await seedOffices(signUpContext, cityData)),
    ...(await seedCandidates(signUpContext, cityData)),
    today: getDateInZone(context.clock.now(), cityData.location.timezone),
  };
}
