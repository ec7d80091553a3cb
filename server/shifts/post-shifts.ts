import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { enqueueTask } from '@/server/core/task-queue';
import { notifyUser } from '@/server/notifications/notify-user';
import { assertOfferAllowed } from '@/server/offers/check-offer';
import { createOfferNotification } from '@/server/offers/notifications';
import { assertProfileActive, lockOffice } from '@/server/profiles/lock-profile';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';
import { getPrivateOfferDeadline } from '@/shared/rules/deadlines';
import type { PostingInput } from '@/shared/schemas/postings';
import type { OfficeShift } from '@/shared/schemas/shifts';
import { assertStartInRange, resolveShiftTerms } from './resolve-shift-terms';
import { serializeOfficeShifts } from './serialize-office-shifts';

async function listPostedShifts(
  tx: Transaction,
  office: OfficeRow,
  postingId: string,
): Promise<ShiftRow[]> {
  const rows = await tx
    .select()
    .from(shifts)
    .where(eq(shifts.postingId, postingId))
    .orderBy(shifts.startsAt);
  if (rows.some((shift) => shift.officeId !== office.id)) {
    throw new NotFoundError('posting', postingId);
  }
  return rows;
}

async function createPosting(
  tx: Transaction,
  office: OfficeRow,
  input: PostingInput,
  now: Date,
): Promise<ShiftRow[]> {
  const { postingId, profession, dates, offeredToId } = input;
  assertProfileActive(office);
  if (offeredToId) await assertOfferAllowed(tx, office, offeredToId, profession);

  const fanOutId = randomUUID();
  const values = dates.map((date) => {
    const terms = resolveShiftTerms(input, date, office.timezone);
    assertStartInRange(terms.startsAt, now, office.timezone, 'dates');
    return {
      ...terms,
      postingId,
      fanOutId,
      officeId: office.id,
      currency: CURRENCY_BY_COUNTRY[office.country],
      lat: office.lat,
      lng: office.lng,
      offeredToId,
      privateUntil: offeredToId ? getPrivateOfferDeadline(now, terms.startsAt) : null,
      createdAt: now,
    };
  });
  const rows = await tx.insert(shifts).values(values).returning();

  // An offer of several dates is one notification, as a posting is one alert.
  const [firstShift] = rows;
  if (offeredToId && firstShift) {
    await notifyUser(tx, offeredToId, createOfferNotification({ shift: firstShift, office }), now);
  } else {
    await enqueueTask(tx, 'createMatchAlerts');
  }
  return rows;
}

/** Creates one shift per date. A repeated `postingId` returns the shifts that it created before. */
export function postShifts(
  { db, clock }: Context,
  officeId: string,
  input: PostingInput,
): Promise<OfficeShift[]> {
  return db.transaction(async (tx) => {
    // The lock serializes repeats of a posting, and keeps the copied coordinates current.
    const office = await lockOffice(tx, officeId);
    const postedRows = await listPostedShifts(tx, office, input.postingId);
    const rows =
      postedRows.length > 0 ? postedRows : await createPosting(tx, office, input, clock.now());
    return serializeOfficeShifts(tx, office, rows);
  });
}
