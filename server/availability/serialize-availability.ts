import type { AvailabilityBlockRow } from '@/drizzle/schema/availability';
import { serializeTimeRange } from '@/server/core/time-zone';
import type { AvailabilityBlock } from '@/shared/schemas/availability';

export function serializeAvailabilityBlock(
  block: AvailabilityBlockRow,
  timezone: string,
): AvailabilityBlock {
  return {
    id: block.id,
    candidateId: block.candidateId,
    ...serializeTimeRange(block, timezone),
    note: block.note,
    broadcast: block.broadcast,
    repeatsWeekly: block.seriesId !== null,
  };
}
