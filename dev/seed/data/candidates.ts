import type { CandidateValues } from '../../factories/accounts';
import { TEST_LOGINS } from '../../test-logins';

export type CandidateData = CandidateValues & { firstName: string; lastName: string };

export interface CityCandidates<Candidate> {
  /** The test login. */
  hygienist: Candidate;
  otherHygienist: Candidate;
  noShowHygienist: Candidate;
  /** Has a rejected license and a pending one. */
  unverifiedHygienist: Candidate;
  assistant: Candidate;
  /** Blocked by the office test login. */
  blockedCandidate: Candidate;
  deletionRequester: Candidate;
  /** One for each remaining profession. */
  additionalCandidates: Candidate[];
}

export const TORONTO_CANDIDATES: CityCandidates<CandidateData> = {
  hygienist: {
    email: TEST_LOGINS.torontoCandidate.email,
    firstName: 'Maya',
    lastName: 'Tremblay',
    postalCode: 'M6J 1G1',
    lat: 43.6479,
    lng: -79.4197,
    yearsOfExperience: 7,
    software: ['Dentrix', 'ClearDent'],
    introduction: 'Gentle with anxious patients, and comfortable with a full perio day.',
  },
  otherHygienist: {
    firstName: 'Daniel',
    lastName: 'Osei',
    postalCode: 'M4C 1B5',
    lat: 43.6953,
    lng: -79.3183,
    yearsOfExperience: 12,
    software: ['ABELDent'],
    introduction: 'Happy to take early starts and short-notice days.',
  },
  noShowHygienist: {
    firstName: 'Camille',
    lastName: 'Gagnon',
    language: 'fr',
    postalCode: 'M2N 5N6',
    lat: 43.7701,
    lng: -79.4085,
    yearsOfExperience: 2,
  },
  unverifiedHygienist: {
    email: TEST_LOGINS.unverifiedCandidate.email,
    firstName: 'Priya',
    lastName: 'Sandhu',
  },
  assistant: {
    firstName: 'Noor',
    lastName: 'Haddad',
    profession: 'assistant',
    yearsOfExperience: 4,
    introduction: 'Level II assistant, with two years in oral surgery.',
  },
  blockedCandidate: { firstName: 'Owen', lastName: 'MacLeod', profession: 'assistant' },
  deletionRequester: { firstName: 'Teresa', lastName: 'Medeiros' },
  additionalCandidates: [
    { firstName: 'Joanne', lastName: 'Villanueva', profession: 'front_office' },
    { firstName: 'Arash', lastName: 'Karimi', profession: 'associate_dentist' },
    { firstName: 'Wen', lastName: 'Zhao', profession: 'efda' },
  ],
};

export const AUSTIN_CANDIDATES: CityCandidates<CandidateData> = {
  hygienist: {
    email: TEST_LOGINS.austinCandidate.email,
    firstName: 'Elena',
    lastName: 'Ramirez',
    postalCode: '78702',
    lat: 30.2638,
    lng: -97.7166,
    yearsOfExperience: 9,
    software: ['Eaglesoft', 'Open Dental'],
    introduction: 'Fluent in Spanish, certified for nitrous monitoring, and good with kids.',
  },
  otherHygienist: {
    firstName: 'Jordan',
    lastName: 'Whitfield',
    postalCode: '78745',
    lat: 30.2063,
    lng: -97.7956,
    yearsOfExperience: 5,
    software: ['Dentrix'],
    introduction: 'Former Army dental specialist. I stay on schedule and finish my notes.',
  },
  noShowHygienist: {
    firstName: 'Grace',
    lastName: 'Nguyen',
    postalCode: '78758',
    lat: 30.3764,
    lng: -97.7078,
    yearsOfExperience: 3,
  },
  unverifiedHygienist: { firstName: 'Hannah', lastName: 'Kowalski' },
  assistant: {
    firstName: 'Marcus',
    lastName: 'Bell',
    profession: 'assistant',
    yearsOfExperience: 6,
    introduction: 'RDA, quick with digital scans and same-day crowns.',
  },
  blockedCandidate: { firstName: 'Travis', lastName: 'Doyle', profession: 'front_office' },
  deletionRequester: { firstName: 'Keisha', lastName: 'Freeman', profession: 'assistant' },
  additionalCandidates: [
    { firstName: 'Lupe', lastName: 'Castillo', profession: 'front_office' },
    { firstName: 'Anjali', lastName: 'Rao', profession: 'associate_dentist' },
    { firstName: 'Brooke', lastName: 'Sutter', profession: 'efda' },
  ],
};
