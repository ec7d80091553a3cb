import { eq, inArray } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { userBlocks } from '@/drizzle/schema/blocks';
import { bookings } from '@/drizzle/schema/bookings';
import { favorites } from '@/drizzle/schema/favorites';
import { jobs } from '@/drizzle/schema/jobs';
import { offices, type OfficeRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import { signInCodes, users } from '@/drizzle/schema/users';
import { buildAccountCondition, type Account } from '@/server/accounts/account';
import type { Transaction } from '@/server/core/database';

const ERASED_TIME_ENTRY_VALUES: Partial<TimeEntryRow> = {
  inLat: null,
  inLng: null,
  outLat: null,
  outLng: null,
  inDistanceMeters: null,
  outDistanceMeters: null,
  reason: null,
  clockOutReason: null,
  editReason: null,
  disputeReason: null,
  disputeReply: null,
  resolutionNote: null,
};

/** The type requires a value for every new column. `country` is kept because it gives the currency. */
const ERASED_OFFICE_VALUES: Omit<OfficeRow, 'id' | 'name' | 'city' | 'country' | 'timezone'> = {
  ownerUserId: null,
  address: '',
  region: '',
  postalCode: '',
  contactPhone: '',
  lat: 0,
  lng: 0,
  coordinatesConfirmed: false,
  isActive: false,
  software: null,
  parking: null,
  dressCode: null,
  minutesPerPatient: null,
  paymentMethod: null,
  paymentTiming: null,
};

async function anonymizeTimeEntries(tx: Transaction, account: Account): Promise<void> {
  const isOwnEntry = buildAccountCondition(timeEntries, account);
  const entryIds = tx.select({ id: timeEntries.id }).from(timeEntries).where(isOwnEntry);
  await tx.update(timeEntries).set(ERASED_TIME_ENTRY_VALUES).where(isOwnEntry);
  // The audit log has a copy of each resolution note.
  await tx.update(auditEvents).set({ note: null }).where(inArray(auditEvents.recordId, entryIds));
}

/** The office's row remains, so nothing cascades from it. */
async function eraseOffice(tx: Transaction, officeId: string): Promise<void> {
  await tx.update(offices).set(ERASED_OFFICE_VALUES).where(eq(offices.id, officeId));
  await tx.update(shifts).set({ lat: 0, lng: 0 }).where(eq(shifts.officeId, officeId));
  await tx.delete(jobs).where(eq(jobs.officeId, officeId));
  await tx.delete(favorites).where(eq(favorites.officeId, officeId));
  await tx.delete(userBlocks).where(eq(userBlocks.officeId, officeId));
}

/** Anonymizes the rows that outlive the user, then deletes the user. Every other row cascades. */
export async function eraseAccount(tx: Transaction, account: Account): Promise<void> {
  const { user, office } = account;
  if (office) await eraseOffice(tx, office.id);
  // A shift's notes are the office's text, and may address the candidate by name.
  await tx.update(shifts).set({ notes: '' }).where(buildAccountCondition(shifts, account));
  await tx.update(bookings).set({ notes: '' }).where(buildAccountCondition(bookings, account));
  await anonymizeTimeEntries(tx, account);
  await tx.update(auditEvents).set({ note: null }).where(eq(auditEvents.subjectUserId, user.id));
  await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
  await tx.delete(users).where(eq(users.id, user.id));
}
