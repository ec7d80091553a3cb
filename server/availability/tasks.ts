import { lte } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import type { Context } from '@/server/core/context';
import type { TaskMap } from '@/server/core/task-queue';

/** An ended broadcast block must not keep its candidate visible to nearby offices. */
async function deleteEndedAvailability({ db, clock }: Context): Promise<void> {
  await db.delete(availabilityBlocks).where(lte(availabilityBlocks.endsAt, clock.now()));
}

export const availabilityTasks: TaskMap = { deleteEndedAvailability };
