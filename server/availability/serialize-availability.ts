import type { AvailabilityBlockRow } from '@/drizzle/schema/availability';
import { formatTimestamp, type TimeRange } from '@/server/core/time-zone';
import type { Interval } from '@/shared/rules/availability';
import type { AvailabilityBlock } from '@/shared/schemas/availability';

export function serializeInterval({ startsAt, endsAt }: TimeRange, timezone: string): Interval {
  return {
    startsAt: formatTimestamp(startsAt, timezone),
    endsAt: formatTimestamp(endsAt, timezone),
  };
}

export function serializeAvailabilityBlock(
  block: AvailabilityBlockRow,
  timezone: string,
): AvailabilityBlock {
  return {
    id: block.id,
    candidateId: block.candidateId,
    ...serializeInterval(block, timezone),
    note: block.note,
    broadcast: block.broadcast,
    repeatsWeekly: block.seriesId !== null,
  };
}
