import { eq } from 'drizzle-orm';
import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import type { ShiftWithOffice } from './serialize-shift';

/** The shift's row lock also guards its bookings. The caller checks who may see the shift. */
export async function lockShift(tx: Transaction, shiftId: string): Promise<ShiftWithOffice> {
  const [shift] = await tx.select().from(shifts).where(eq(shifts.id, shiftId)).for('no key update');
  if (!shift) throw new NotFoundError('shift', shiftId);
  // A separate statement sees an office change that committed during the wait for the lock.
  const office = await tx
    .select()
    .from(offices)
    .where(eq(offices.id, shift.officeId))
    .then(getSingleRow);
  return { shift, office };
}

/** Throws 404 for another office's shift. */
export async function lockOfficeShift(
  tx: Transaction,
  officeId: string,
  shiftId: string,
): Promise<ShiftWithOffice> {
  const record = await lockShift(tx, shiftId);
  if (record.office.id !== officeId) throw new NotFoundError('shift', shiftId);
  return record;
}
