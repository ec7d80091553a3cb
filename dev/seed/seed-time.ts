import type { Context } from '@/server/core/context';
import { addDays, getIsoWeekday } from '@/shared/rules/calendar';
import { addMilliseconds } from '@/shared/rules/time';

const ISO_FRIDAY = 5;

/** Like addDays, but counts only Monday to Friday. `workdayCount` can be negative. */
export function addWorkdays(startDate: string, workdayCount: number): string {
  let date = startDate;
  let remainingCount = Math.abs(workdayCount);
  while (remainingCount > 0) {
    date = addDays(date, Math.sign(workdayCount));
    if (getIsoWeekday(date) <= ISO_FRIDAY) remainingCount--;
  }
  return date;
}

/** A context whose writes are timestamped at `instant`. */
export function createContextAt(context: Context, instant: Date): Context {
  return { ...context, clock: { now: () => instant } };
}

/** A context whose writes are timestamped `ageMs` before the current time. */
export function backdateContext(context: Context, ageMs: number): Context {
  return createContextAt(context, addMilliseconds(context.clock.now(), -ageMs));
}
