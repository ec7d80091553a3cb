import { formatTimestamp, serializeTimeRange } from '@/server/core/time-zone';
import { getFullName } from '@/server/profiles/serialize-candidate';
import type { Role } from '@/shared/enums';
import { getLocationFlags } from '@/shared/rules/clock';
import { convertToDecimal } from '@/shared/rules/money';
import type {
  CoordinatorTimesheet,
  OffSiteDistance,
  Timesheet,
} from '@/shared/schemas/time-entries';
import { serializeTimeEntry } from './serialize-time-entry';
import type { TimesheetRecord } from './timesheet-query';

/** A greater distance could tell an office where the candidate lives. */
const MAX_DISCLOSED_DISTANCE_METERS = 5000;

function serializeOffSiteDistance(
  meters: number | null,
  coordinatesConfirmed: boolean,
): OffSiteDistance | null {
  if (meters === null || !getLocationFlags(meters).includes('off_site')) return null;
  if (!coordinatesConfirmed) return { type: 'coordinates_unconfirmed' };
  return meters > MAX_DISCLOSED_DISTANCE_METERS
    ? { type: 'over', meters: MAX_DISCLOSED_DISTANCE_METERS }
    : { type: 'exact', meters: Math.round(meters) };
}

export function serializeTimesheet(
  { entry, shift, office, candidate, bookingEndReason }: TimesheetRecord,
  viewerRole: Role,
): Timesheet | CoordinatorTimesheet {
  const timesheet: Timesheet = {
    ...serializeTimeEntry(entry, shift),
    candidateName: candidate && getFullName(candidate),
    officeName: office.name,
    shift: {
      profession: shift.profession,
      ...serializeTimeRange(shift, shift.timezone),
      breakMinutes: shift.breakMinutes,
      hourlyRate: convertToDecimal(shift.hourlyRateCents),
    },
    offSiteClockIn: serializeOffSiteDistance(entry.inDistanceMeters, entry.coordinatesConfirmed),
    offSiteClockOut: serializeOffSiteDistance(entry.outDistanceMeters, entry.coordinatesConfirmed),
    disputedAt: entry.disputedAt && formatTimestamp(entry.disputedAt, shift.timezone),
    bookingEndReason,
  };
  if (viewerRole !== 'coordinator') return timesheet;

  return {
    ...timesheet,
    officeUserId: office.ownerUserId,
    inLat: entry.inLat,
    inLng: entry.inLng,
    inDistanceMeters: entry.inDistanceMeters,
    outLat: entry.outLat,
    outLng: entry.outLng,
    outDistanceMeters: entry.outDistanceMeters,
  };
}
