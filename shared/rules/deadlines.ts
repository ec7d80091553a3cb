import { DAY_MS, HOUR_MS, MINUTE_MS, addMilliseconds, type Instant } from './time';

// Each limit is inclusive and measured in elapsed time.
export const CANCELLATION_NOTICE_MS = 24 * HOUR_MS;
const CLOCK_IN_LEAD_MS = 30 * MINUTE_MS;
const CLOCK_IN_GRACE_MS = 2 * HOUR_MS;
export const NO_SHOW_DELAY_MS = 15 * MINUTE_MS;
export const AUTO_CLOSE_DELAY_MS = 4 * HOUR_MS;
export const AUTO_APPROVAL_DELAY_MS = 72 * HOUR_MS;
const CORRECTION_PERIOD_MS = 7 * DAY_MS;
const MAX_PRIVATE_DURATION_MS = 4 * HOUR_MS;

export function getCancelDeadline(startsAt: Instant): Date {
  return addMilliseconds(startsAt, -CANCELLATION_NOTICE_MS);
}

export function getClockInOpenTime(startsAt: Instant): Date {
  return addMilliseconds(startsAt, -CLOCK_IN_LEAD_MS);
}

export function getClockInCloseTime(endsAt: Instant): Date {
  return addMilliseconds(endsAt, CLOCK_IN_GRACE_MS);
}

export function getAutoApprovalTime(submittedAt: Instant): Date {
  return addMilliseconds(submittedAt, AUTO_APPROVAL_DELAY_MS);
}

export function getCorrectionDeadline(endsAt: Instant): Date {
  return addMilliseconds(endsAt, CORRECTION_PERIOD_MS);
}

/** 4 h from `now`, or half the time to `startsAt` if that is less. */
export function getPrivateOfferDeadline(now: Date, startsAt: Date): Date {
  const halfLeadTimeMs = (startsAt.getTime() - now.getTime()) / 2;
  return addMilliseconds(now, Math.min(MAX_PRIVATE_DURATION_MS, halfLeadTimeMs));
}
