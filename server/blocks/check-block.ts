import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { userBlocks } from '@/drizzle/schema/blocks';
import type { Queryable } from '@/server/core/database';

type SqlId = SQLWrapper | string;

function buildPairCondition(candidateId: SqlId, officeId: SqlId): SQL | undefined {
  return and(eq(userBlocks.candidateId, candidateId), eq(userBlocks.officeId, officeId));
}

/** True when neither side has blocked the other. */
export function buildNotBlockedCondition(candidateId: SqlId, officeId: SqlId): SQL {
  return sql`NOT EXISTS (SELECT FROM ${userBlocks} WHERE ${buildPairCondition(candidateId, officeId)})`;
}

export async function isBlocked(
  db: Queryable,
  candidateId: string,
  officeId: string,
): Promise<boolean> {
  return (await db.$count(userBlocks, buildPairCondition(candidateId, officeId))) > 0;
}
