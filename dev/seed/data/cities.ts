// Every person and practice in this directory is fictional.
import { AUSTIN, TORONTO } from '../../factories/accounts';
import {
  AUSTIN_CANDIDATES,
  TORONTO_CANDIDATES,
  type CandidateData,
  type CityCandidates,
} from './candidates';
import { AUSTIN_JOBS, TORONTO_JOBS, type CityJobs } from './jobs';
import { AUSTIN_OFFICES, TORONTO_OFFICES, type CityOffices, type OfficeData } from './offices';
import { AUSTIN_TEXTS, TORONTO_TEXTS, type CityTexts } from './texts';

export interface CityData {
  location: typeof TORONTO | typeof AUSTIN;
  areaCode: string;
  hygienistRateCents: number;
  assistantRateCents: number;
  officeData: CityOffices<OfficeData>;
  candidateData: CityCandidates<CandidateData>;
  jobs: CityJobs;
  texts: CityTexts;
}

export const CITIES: CityData[] = [
  {
    location: TORONTO,
    areaCode: '416',
    hygienistRateCents: 6000,
    assistantRateCents: 3000,
    officeData: TORONTO_OFFICES,
    candidateData: TORONTO_CANDIDATES,
    jobs: TORONTO_JOBS,
    texts: TORONTO_TEXTS,
  },
  {
    location: AUSTIN,
    areaCode: '512',
    hygienistRateCents: 5200,
    assistantRateCents: 2600,
    officeData: AUSTIN_OFFICES,
    candidateData: AUSTIN_CANDIDATES,
    jobs: AUSTIN_JOBS,
    texts: AUSTIN_TEXTS,
  },
];
