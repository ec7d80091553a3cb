import { supportTickets } from '@/drizzle/schema/support';
import type { Context } from '@/server/core/context';
import { runAllTasks } from '@/server/tasks';
import { insertUser } from '../factories/accounts';
import { insertApplication, insertJob } from '../factories/jobs';
import { TEST_LOGINS } from '../test-logins';
import { CITIES } from './cities';
import { seedAccounts, type SeededCity } from './seed-accounts';
import { seedHistory } from './seed-history';
import { seedWeek } from './seed-week';

async function seedJobs(
  context: Context,
  { office, otherOffice, hygienist, otherHygienist }: SeededCity,
): Promise<void> {
  await insertApplication(context, await insertJob(context, office), otherHygienist);
  const partTimeJob = await insertJob(context, otherOffice, {
    title: 'Part-time hygienist',
    schedule: 'part_time',
    salaryPeriod: 'year',
    salaryMinCents: 4_800_000,
    salaryMaxCents: 5_600_000,
    description:
      'Tuesdays, Fridays and one Saturday a month in a family practice with a long-standing team.',
  });
  await insertApplication(context, partTimeJob, hygienist, { status: 'shortlisted' });
}

/** A week in each city, relative to the clock's current time. */
export async function seedDatabase(context: Context): Promise<void> {
  await insertUser(context, 'coordinator', TEST_LOGINS.coordinator);
  for (const cityData of CITIES) {
    const city = await seedAccounts(context, cityData);
    await seedHistory(context, city);
    await seedWeek(context, city);
    await seedJobs(context, city);
    await context.db.insert(supportTickets).values({
      type: 'contact',
      userId: city.assistant.userId,
      message: 'My certificate has my previous last name on it. Is that a problem?',
      createdAt: context.clock.now(),
    });
  }
  await runAllTasks(context);
}
