import type { Context } from '@/server/core/context';
import { getDateInZone } from '@/server/core/time-zone';
import { addDays } from '@/shared/rules/calendar';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import {
  insertCandidate,
  insertOffice,
  type CandidateAccount,
  type CandidateValues,
  type OfficeAccount,
  type OfficeValues,
} from '../factories/accounts';
import { insertCredentialWithFile } from '../factories/credentials';
import type { CityData } from './cities';

export interface SeededCity {
  /** The test logins. They are also the first items of `offices` and `hygienists`. */
  office: OfficeAccount;
  hygienist: CandidateAccount;
  otherOffice: OfficeAccount;
  otherHygienist: CandidateAccount;
  offices: OfficeAccount[];
  hygienists: CandidateAccount[];
  assistant: CandidateAccount;
  hourlyRateCents: number;
  /** The local date that is `dayOffset` days from today. */
  getDate: (dayOffset: number) => string;
}

const AREA_CODES = { CA: '416', US: '512' };

const PRACTICE_DETAILS: OfficeValues[] = [
  {
    software: 'Dentrix',
    parking: 'free',
    dressCode: 'Navy scrubs',
    minutesPerPatient: 50,
    paymentMethod: 'transfer',
    paymentTiming: 'same_day',
  },
  {
    software: 'Open Dental',
    parking: 'street',
    minutesPerPatient: 60,
    paymentMethod: 'direct_deposit',
    paymentTiming: 'within_week',
  },
];

const EXPERIENCE: CandidateValues[] = [
  {
    yearsOfExperience: 7,
    software: ['Dentrix', 'Open Dental'],
    introduction: 'Gentle with anxious patients, and comfortable with a full perio day.',
  },
  {
    yearsOfExperience: 12,
    software: ['Eaglesoft'],
    introduction: 'Happy to take early starts and short-notice days.',
  },
  { yearsOfExperience: 2 },
];

function createEmailAddress(name = ''): string {
  return `${name.toLowerCase().replaceAll(' ', '.')}@cuspday.test`;
}

export async function seedAccounts(context: Context, city: CityData): Promise<SeededCity> {
  const { location } = city;
  const now = context.clock.now();
  const getDate = (dayOffset: number): string =>
    addDays(getDateInZone(now, location.timezone), dayOffset);
  const getPhone = (index: number): string => `+1${AREA_CODES[location.country]}55501${40 + index}`;

  function seedOffice(values: OfficeValues, index: number): Promise<OfficeAccount> {
    const details = PRACTICE_DETAILS[index % PRACTICE_DETAILS.length];
    return insertOffice(context, {
      ...location,
      ...details,
      email: createEmailAddress(values.name),
      contactPhone: getPhone(index),
      ...values,
    });
  }

  async function seedCandidate(
    values: CandidateValues,
    index: number,
    licenseStatus: 'verified' | 'pending' = 'verified',
  ): Promise<CandidateAccount> {
    const candidate = await insertCandidate(context, {
      ...location,
      ...EXPERIENCE[index],
      email: createEmailAddress(values.firstName),
      phone: getPhone(10 + index),
      broadcastOn: licenseStatus === 'verified',
      ...values,
    });
    const createdAt = addMilliseconds(now, -3 * HOUR_MS);
    await insertCredentialWithFile(context, candidate, {
      number: `0${18_452 + index * 1175}`,
      status: licenseStatus,
      createdAt,
    });
    await insertCredentialWithFile(context, candidate, {
      type: 'cpr',
      number: `BLS-${70_310 + index}`,
      expiresOn: getDate(25 + index * 60),
      createdAt,
    });
    return candidate;
  }

  const offices = await Promise.all(city.offices.map(seedOffice));
  const hygienists = await Promise.all(
    city.hygienists.map((values, index) => seedCandidate(values, index)),
  );
  const assistant = await seedCandidate(
    { ...city.assistant, profession: 'assistant' },
    hygienists.length,
  );
  await seedCandidate(city.unverifiedHygienist, hygienists.length + 1, 'pending');

  const [office, otherOffice] = offices;
  const [hygienist, otherHygienist] = hygienists;
  if (!office || !otherOffice || !hygienist || !otherHygienist) {
    throw new Error(`${location.city} needs at least 2 offices and 2 hygienists`);
  }
  return {
    office,
    hygienist,
    otherOffice,
    otherHygienist,
    offices,
    hygienists,
    assistant,
    hourlyRateCents: city.hygienistRateCents,
    getDate,
  };
}
