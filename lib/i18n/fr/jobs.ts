import type * as en from '../en/jobs';

export const jobs: typeof en.jobs = {};

export const jobErrors: typeof en.jobErrors = {};
