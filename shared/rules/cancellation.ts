import { getCancelDeadline } from './deadlines';
import type { Instant } from './time';

/** A candidate cancels directly up to the deadline, then by request until the shift starts. */
export function getCancellationMode(startsAt: Instant, now: Date): 'direct' | 'request' | 'closed' {
  if (now <= getCancelDeadline(startsAt)) return 'direct';
  return now < new Date(startsAt) ? 'request' : 'closed';
}
