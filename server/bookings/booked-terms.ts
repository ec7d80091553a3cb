// A booking keeps the terms that were accepted, because an office can edit a shift that reopens.
import { getTableColumns } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { shifts } from '@/drizzle/schema/shifts';

type TermName =
  'profession' | 'startsAt' | 'endsAt' | 'timezone' | 'breakMinutes' | 'hourlyRateCents' | 'notes';

/** The terms that a shift and a booking both have, from a row or from a table. */
export function pickTerms<Source extends Record<TermName, unknown>>(
  source: Source,
): Pick<Source, TermName> {
  const { profession, startsAt, endsAt, timezone, breakMinutes, hourlyRateCents, notes } = source;
  return { profession, startsAt, endsAt, timezone, breakMinutes, hourlyRateCents, notes };
}

/** Selects a shift with the terms of its joined booking. */
export const BOOKED_SHIFT_COLUMNS = { ...getTableColumns(shifts), ...pickTerms(bookings) };
