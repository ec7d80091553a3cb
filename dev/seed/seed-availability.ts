import { randomUUID } from 'node:crypto';
import { createAvailability } from '@/server/availability/create-availability';
import type { Context } from '@/server/core/context';
import { addDays } from '@/shared/rules/calendar';
import { insertAvailabilityBlock } from '../factories/availability';
import { listBookableCandidates, type SeededCity } from './seed-accounts';
import { addWorkdays } from './seed-time';

export async function seedAvailability(context: Context, city: SeededCity): Promise<void> {
  const { hygienist, today, texts } = city;
  for (const [index, candidate] of listBookableCandidates(city).entries()) {
    const workdays = [2, 3 + (index % 3), 8, 10].map((count) => addWorkdays(today, count));
    // The search opens on tomorrow, which must have results on a weekend too.
    for (const date of [addDays(today, 1), ...workdays]) {
      await insertAvailabilityBlock(context, candidate, {
        date,
        startTime: `0${7 + (index % 2)}:00`,
        endTime: `${16 + (index % 3)}:00`,
        note: candidate === hygienist ? texts.availabilityNote : null,
      });
    }
  }

  await createAvailability(context, hygienist.userId, {
    id: randomUUID(),
    date: addWorkdays(today, 3),
    startTime: '17:00',
    endTime: '20:00',
    repeatsWeekly: true,
  });
}
