import type { JobRow } from '@/drizzle/schema/jobs';

export type CityJobs = Record<'fullTime' | 'partTime' | 'salaried' | 'assistant', Partial<JobRow>>;

export const TORONTO_JOBS: CityJobs = {
  fullTime: {
    title: 'Hygienist, 4 days a week',
    salaryMinCents: 5400,
    salaryMaxCents: 6200,
    description:
      'Monday to Thursday in your own operatory, facing the lake. Health benefits after three months, and we pay your college dues.',
  },
  partTime: {
    title: 'Part-time hygienist',
    schedule: 'part_time',
    salaryMinCents: 5200,
    salaryMaxCents: 5800,
    description:
      'Tuesdays, Fridays and one Saturday a month in a family practice with a long-standing team.',
  },
  salaried: {
    title: 'Lead hygienist',
    salaryPeriod: 'year',
    salaryMinCents: 10_500_000,
    salaryMaxCents: 11_800_000,
    description:
      'Four clinical days, and a fifth to run our recall program and mentor three hygienists. Four weeks of vacation and RRSP matching.',
  },
  assistant: {
    title: 'Level II dental assistant',
    profession: 'assistant',
    salaryMinCents: 2700,
    salaryMaxCents: 3100,
    description: 'Chairside with two general dentists. No evenings, and a transit pass included.',
  },
};

export const AUSTIN_JOBS: CityJobs = {
  fullTime: {
    title: 'Registered dental hygienist',
    salaryMinCents: 4800,
    salaryMaxCents: 5500,
    description:
      'Eight patients a day, two blocks from the Capitol. Garage parking, medical insurance and a 401(k) match.',
  },
  partTime: {
    title: 'Friday and Saturday hygienist',
    schedule: 'part_time',
    salaryMinCents: 5000,
    salaryMaxCents: 5400,
    description: 'Two short days a week with a dedicated assistant. We close at 2 on Saturdays.',
  },
  salaried: {
    title: 'Hygiene director',
    salaryPeriod: 'year',
    salaryMinCents: 9_800_000,
    salaryMaxCents: 11_000_000,
    description:
      'Build the hygiene team at our second location, opening this year. Quarterly bonus and paid CE.',
  },
  assistant: {
    title: 'RDA for a restorative practice',
    profession: 'assistant',
    salaryMinCents: 2200,
    salaryMaxCents: 2700,
    description: 'Crowns, implants and aligners. We will train you on our scanner and mill.',
  },
};
