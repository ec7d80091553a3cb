import type { Context } from '@/server/core/context';
import { DAY_MS } from '@/shared/rules/time';
import { insertApplication, insertJob } from '../factories/jobs';
import type { SeededCity } from './seed-accounts';
import { backdateContext } from './seed-time';

export async function seedJobs(context: Context, city: SeededCity): Promise<void> {
  const { office, otherOffice, jobs } = city;
  const backdateByDays = (dayCount: number): Context => backdateContext(context, dayCount * DAY_MS);

  const fullTimeJob = await insertJob(backdateByDays(9), office, jobs.fullTime);
  await insertApplication(backdateByDays(7), fullTimeJob, city.otherHygienist, {
    status: 'shortlisted',
  });
  await insertApplication(backdateByDays(1), fullTimeJob, city.noShowHygienist);

  const closedJob = await insertJob(backdateByDays(40), office, {
    ...jobs.assistant,
    status: 'closed',
  });
  await insertApplication(backdateByDays(38), closedJob, city.assistant, { status: 'withdrawn' });

  const partTimeJob = await insertJob(backdateByDays(12), otherOffice, jobs.partTime);
  await insertApplication(backdateByDays(5), partTimeJob, city.hygienist, {
    status: 'shortlisted',
  });
  await insertJob(backdateByDays(2), otherOffice, jobs.salaried);
}
