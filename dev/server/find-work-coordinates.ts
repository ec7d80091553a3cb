import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { isHeldShift } from '@/server/shifts/shift-conditions';
import type { Coordinates } from '@/shared/rules/distance';
import { and, eq } from 'drizzle-orm';
import { TORONTO } from '../factories/accounts';

/** Where "at the office" is: a candidate's next booked office, or an office's own coordinates. */
export async function findWorkCoordinates(
  { db }: Context,
  { user, office, candidate }: Account,
): Promise<Coordinates> {
  const [bookedOffice] = await db
    .select({ lat: offices.lat, lng: offices.lng })
    .from(shifts)
    .innerJoin(offices, eq(offices.id, shifts.officeId))
    .where(and(eq(shifts.candidateId, user.id), isHeldShift))
    .orderBy(shifts.startsAt)
    .limit(1);
  const { lat, lng } = bookedOffice ?? office ?? candidate ?? TORONTO;
  return { lat, lng };
}
