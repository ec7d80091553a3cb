import { randomUUID } from 'node:crypto';
import type { Context } from '@/server/core/context';
import { skipShift } from '@/server/feed/skip-shift';
import { postShifts } from '@/server/shifts/post-shifts';
import { DAY_MS, MINUTE_MS } from '@/shared/rules/time';
import { insertShift } from '../factories/shifts';
import { listOffices, type SeededCity } from './seed-accounts';
import { addWorkdays, backdateContext } from './seed-time';

/** One posting with two dates for each office. */
async function seedPostings(context: Context, city: SeededCity): Promise<void> {
  for (const [index, office] of listOffices(city).entries()) {
    await postShifts(context, office.id, {
      postingId: randomUUID(),
      profession: 'hygienist',
      dates: [addWorkdays(city.today, 2 + index), addWorkdays(city.today, 7 + index)],
      ...(index % 2 === 0
        ? { startTime: '08:00', endTime: '16:00' }
        : { startTime: '10:00', endTime: '19:00' }),
      breakMinutes: 30,
      hourlyRate: city.hygienistRateCents + (index - 1) * 150,
      notes: office.shiftNotes,
    });
  }
}

/** A private offer to the candidate test login, and a declined offer of the office test login. */
async function seedOffers(context: Context, city: SeededCity): Promise<void> {
  const { office, otherOffice, hygienist, assistant, today } = city;
  await postShifts(backdateContext(context, 10 * MINUTE_MS), otherOffice.id, {
    postingId: randomUUID(),
    profession: 'hygienist',
    dates: [addWorkdays(today, 2)],
    startTime: '07:30',
    endTime: '15:30',
    breakMinutes: 45,
    hourlyRate: city.hygienistRateCents + 300,
    notes: otherOffice.shiftNotes,
    offeredToId: hygienist.userId,
  });
  await insertShift(backdateContext(context, DAY_MS), office, {
    profession: 'assistant',
    date: addWorkdays(today, 3),
    hourlyRateCents: city.assistantRateCents,
    declinedById: assistant.userId,
    alertedCount: 1,
  });
}

async function seedSkippedShift(context: Context, city: SeededCity): Promise<void> {
  const shift = await insertShift(backdateContext(context, DAY_MS), city.otherOffice, {
    date: addWorkdays(city.today, 4),
    startTime: '16:00',
    endTime: '20:00',
    breakMinutes: 0,
    hourlyRateCents: city.hygienistRateCents - 600,
  });
  await skipShift(context, city.hygienist, shift.id);
}

export async function seedOpenShifts(context: Context, city: SeededCity): Promise<void> {
  await seedPostings(context, city);
  await seedOffers(context, city);
  await seedSkippedShift(context, city);
}
