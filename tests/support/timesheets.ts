import type { CandidateValues, OfficeValues } from '@/dev/factories/accounts';
import type { ShiftValues } from '@/dev/factories/shifts';
import type { TimeEntryRow } from '@/drizzle/schema/time-entries';
import type { TestHarness } from './test-harness';

interface TimesheetValues {
  office?: OfficeValues;
  candidate?: CandidateValues;
  shift?: ShiftValues;
  entry?: Partial<TimeEntryRow>;
}

export const DISPUTED_ENTRY: Partial<TimeEntryRow> = {
  status: 'disputed',
  disputeCause: 'office',
  disputeReason: 'Left at 4 PM, after the last patient cancelled.',
  disputedAt: new Date('2027-01-11T05:00:00-05:00'),
};

/** A new office and candidate. Default: submitted for Jan 10, 09:00 to 17:00, break 30, at 60.00. */
export async function createTimesheet(server: TestHarness, values: TimesheetValues = {}) {
  const office = await server.createOffice(values.office);
  const candidate = await server.createCandidate(values.candidate);
  const shiftValues = { date: '2027-01-10', ...values.shift };
  const workedShift = await server.createWorkedShift(office, candidate, shiftValues, values.entry);
  return { office, candidate, ...workedShift, path: `/time-entries/${workedShift.entry.id}` };
}
