import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { and, eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { candidateProfiles, offices, type OfficeRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import type { Queryable } from '@/server/core/database';
import { formatTimestamp } from '@/server/core/time-zone';
import { getFullName } from '@/server/profiles/serialize-candidate';
import type { Language } from '@/shared/enums';
import { PROFESSION_NAMES } from '@/shared/profession-names';
import { getLocalDate, getLocalTime } from '@/shared/rules/calendar';
import { convertToDecimal } from '@/shared/rules/money';
import { addByteOrderMark } from '@/shared/rules/timesheet-export';
import type { ExportRange } from '@/shared/schemas/time-entries';
import { TIME_ENTRY_STATUS_NAMES } from '@/shared/time-entry-names';
import { EXPORT_FORMATS, type ExportColumn } from './export-formats';
import {
  buildDateCondition,
  buildVisibilityCondition,
  type TimesheetRecord,
} from './timesheet-query';

const BATCH_SIZE = 500;

const ENTRY_COLUMNS = {
  id: timeEntries.id,
  clockInAt: timeEntries.clockInAt,
  clockOutAt: timeEntries.clockOutAt,
  breakMinutes: timeEntries.breakMinutes,
  workedMinutes: timeEntries.workedMinutes,
  payCents: timeEntries.payCents,
  status: timeEntries.status,
  flags: timeEntries.flags,
};

const SHIFT_COLUMNS = {
  profession: bookings.profession,
  startsAt: bookings.startsAt,
  endsAt: bookings.endsAt,
  timezone: bookings.timezone,
  hourlyRateCents: bookings.hourlyRateCents,
  currency: shifts.currency,
};

interface ExportRecord {
  entry: Pick<TimeEntryRow, keyof typeof ENTRY_COLUMNS>;
  shift: Pick<ShiftRow, keyof typeof SHIFT_COLUMNS>;
  office: Pick<OfficeRow, 'name'>;
  candidate: TimesheetRecord['candidate'];
}

function selectRecords(
  db: Queryable,
  viewer: Account,
  range: ExportRange,
): Promise<ExportRecord[]> {
  return db
    .select({
      entry: ENTRY_COLUMNS,
      shift: SHIFT_COLUMNS,
      office: { name: offices.name },
      candidate: { firstName: candidateProfiles.firstName, lastName: candidateProfiles.lastName },
    })
    .from(timeEntries)
    .innerJoin(bookings, eq(bookings.id, timeEntries.bookingId))
    .innerJoin(shifts, eq(shifts.id, timeEntries.shiftId))
    .innerJoin(offices, eq(offices.id, timeEntries.officeId))
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, timeEntries.candidateId))
    .where(and(buildVisibilityCondition(viewer), buildDateCondition(viewer, range)))
    .orderBy(timeEntries.shiftStartsAt, timeEntries.id);
}

function createRow(
  { entry, shift, office, candidate }: ExportRecord,
  language: Language,
): Record<ExportColumn, string | number | null> {
  const { decimalSeparator, deletedCandidateName, flagNames } = EXPORT_FORMATS[language];
  const formatDecimal = (decimal: string): string => decimal.replace('.', decimalSeparator);
  const formatTime = (instant: Date): string =>
    getLocalTime(formatTimestamp(instant, shift.timezone));
  const startsAt = formatTimestamp(shift.startsAt, shift.timezone);
  const { workedMinutes, payCents } = entry;
  return {
    date: getLocalDate(startsAt),
    candidate: candidate ? getFullName(candidate) : deletedCandidateName,
    office: office.name,
    profession: PROFESSION_NAMES[language][shift.profession],
    scheduledStart: getLocalTime(startsAt),
    scheduledEnd: formatTime(shift.endsAt),
    clockIn: formatTime(entry.clockInAt),
    clockOut: entry.clockOutAt && formatTime(entry.clockOutAt),
    breakMinutes: entry.breakMinutes,
    workedMinutes,
    workedHours: workedMinutes === null ? null : formatDecimal((workedMinutes / 60).toFixed(2)),
    hourlyRate: formatDecimal(convertToDecimal(shift.hourlyRateCents)),
    pay: payCents === null ? null : formatDecimal(convertToDecimal(payCents)),
    currency: shift.currency,
    status: TIME_ENTRY_STATUS_NAMES[language][entry.status],
    flags: entry.flags.map((flag) => flagNames[flag]).join(' / '),
    id: entry.id,
  };
}

/** The viewer's entries as CSV in the viewer's language. Times are in each shift's zone. */
export async function exportTimesheets(
  { db }: Context,
  viewer: Account,
  range: ExportRange,
): Promise<string> {
  const { language } = viewer.user;
  const { delimiter, headers } = EXPORT_FORMATS[language];
  const options = {
    columns: headers,
    delimiter,
    record_delimiter: '\r\n',
    escape_formulas: true,
    // csv-stringify quotes only its own delimiters, but a spreadsheet may also split on these.
    quoted_match: /[;\t\r\n]/,
  };
  const records = await selectRecords(db, viewer, range);

  let csv = stringify([], { ...options, header: true });
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    const rows = records.slice(index, index + BATCH_SIZE).map((row) => createRow(row, language));
    csv += stringify(rows, options);
    // Yields to the event loop, so that a large export does not delay other requests.
    await setImmediate();
  }
  return addByteOrderMark(csv);
}
