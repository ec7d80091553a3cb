import type { Context } from '@/server/core/context';
import { requestDeletion } from '@/server/privacy/request-deletion';
import { runAllTasks } from '@/server/tasks';
import { DAY_MS, HOUR_MS } from '@/shared/rules/time';
import { insertUser } from '../factories/accounts';
import { insertFavorite, insertUserBlock } from '../factories/availability';
import { insertSupportTicket } from '../factories/support';
import { TEST_LOGINS } from '../test-logins';
import { CITIES } from './data/cities';
import { seedAccounts, type SeededCity } from './seed-accounts';
import { seedAvailability } from './seed-availability';
import { seedBookings } from './seed-bookings';
import { seedCredentials } from './seed-credentials';
import { seedHistory } from './seed-history';
import { seedJobs } from './seed-jobs';
import { seedOpenShifts } from './seed-open-shifts';
import { backdateContext } from './seed-time';

async function seedFavoritesAndBlocks(context: Context, city: SeededCity): Promise<void> {
  await insertFavorite(context, city.office, city.hygienist);
  const blockContext = backdateContext(context, DAY_MS);
  await insertUserBlock(blockContext, city.office, city.blockedCandidate, 'office');
  await insertUserBlock(blockContext, city.blockedOffice, city.hygienist, 'candidate');
}

async function seedCoordinatorRequests(context: Context, city: SeededCity): Promise<void> {
  const { assistant, hygienist, blockedOffice, deletionRequester, texts } = city;
  await insertSupportTicket(backdateContext(context, 5 * HOUR_MS), assistant, {
    message: texts.contactMessage,
  });
  await insertSupportTicket(backdateContext(context, DAY_MS), hygienist, {
    type: 'report',
    message: texts.reportMessage,
    subjectType: 'office',
    subjectId: blockedOffice.id,
    subjectUserId: blockedOffice.user.id,
  });
  await requestDeletion(backdateContext(context, 6 * DAY_MS), deletionRequester.userId);
}

/** A week in each city, relative to the clock's current time. */
export async function seedDatabase(context: Context): Promise<void> {
  await insertUser(context, 'coordinator', TEST_LOGINS.coordinator);
  for (const cityData of CITIES) {
    const city = await seedAccounts(context, cityData);
    await seedCredentials(context, city);
    await seedHistory(context, city);
    await seedFavoritesAndBlocks(context, city);
    await seedCoordinatorRequests(context, city);
    await seedBookings(context, city);
    await seedAvailability(context, city);
    await seedOpenShifts(context, city);
    await seedJobs(context, city);
  }
  await runAllTasks(context);
}
