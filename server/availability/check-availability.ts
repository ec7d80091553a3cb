import { and, asc, eq, gt, lt, ne, or } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { Transaction } from '@/server/core/database';
import { ConflictError, ValidationError } from '@/server/core/errors';
import {
  getDateInZone,
  resolveTimeRange,
  serializeTimeRange,
  type TimeRange,
} from '@/server/core/time-zone';
import { getLastAvailabilityDate } from '@/shared/rules/availability';
import type { UpdateAvailabilityInput } from '@/shared/schemas/availability';

/** A block must end after `now`, and start at most 60 days after today in `timezone`. */
export function assertWithinCalendar(
  input: UpdateAvailabilityInput,
  timezone: string,
  now: Date,
): void {
  const { date, endTime } = input;
  const today = getDateInZone(now, timezone);
  const lastDate = getLastAvailabilityDate(today);
  const hasEnded = resolveTimeRange(input, timezone).endsAt <= now;
  if (date > lastDate || (hasEnded && date < today)) {
    throw new ValidationError({
      date: {
        code: 'availability_out_of_range',
        message: `date (${date}) must be from ${today} to ${lastDate}`,
        params: { lastDate },
      },
    });
  }
  if (hasEnded) {
    throw new ValidationError({
      endTime: {
        code: 'availability_in_past',
        message: `endTime (${endTime}) on date (${date}) must be in the future`,
      },
    });
  }
}

/** Names the earliest block, other than `blockId`, in `ranges`. The caller holds the candidate's lock. */
export async function assertNoOverlap(
  tx: Transaction,
  candidate: CandidateRow,
  blockId: string,
  ranges: TimeRange[],
): Promise<void> {
  const overlapConditions = ranges.map(({ startsAt, endsAt }) =>
    and(lt(availabilityBlocks.startsAt, endsAt), gt(availabilityBlocks.endsAt, startsAt)),
  );
  const [conflictingBlock] = await tx
    .select()
    .from(availabilityBlocks)
    .where(
      and(
        eq(availabilityBlocks.candidateId, candidate.userId),
        ne(availabilityBlocks.id, blockId),
        or(...overlapConditions),
      ),
    )
    .orderBy(asc(availabilityBlocks.startsAt))
    .limit(1);
  if (!conflictingBlock) return;

  const { startsAt, endsAt } = serializeTimeRange(conflictingBlock, candidate.timezone);
  throw new ConflictError(
    'availability_overlap',
    `the block overlaps block (${conflictingBlock.id}) from ${startsAt} to ${endsAt}`,
    { startsAt, endsAt },
  );
}
