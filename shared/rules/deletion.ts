import { DAY_MS, addMilliseconds, type Instant } from './time';

/** Two days less than the promised 30, so that downtime does not break the promise. */
export const AUTO_DELETION_DELAY_MS = 28 * DAY_MS;

export function getDeletionDueTime(requestedAt: Instant): Date {
  return addMilliseconds(requestedAt, AUTO_DELETION_DELAY_MS);
}
