import { and, eq, inArray, like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { users } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { normalizeSearchText } from '@/shared/rules/search-text';
import type { Page } from '@/shared/schemas/common';
import type { UserSummary } from '@/shared/schemas/users';
import { serializeUserSummary } from './serialize-user-summary';

const candidateName = sql`${candidateProfiles.firstName} || ' ' || ${candidateProfiles.lastName}`;
const MIN_SELECTIVE_QUERY_LENGTH = 5;

/**
 * True when each word of `query` starts a word of `name`.
 * A migration declares normalize_search_name and the trigram indexes on it.
 */
function buildNameCondition(name: SQLWrapper, query: string): SQL {
  const words = normalizeSearchText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
  const conditions = words.map((word) => like(sql`normalize_search_name(${name})`, `% ${word}%`));
  return and(...conditions) ?? sql`false`;
}

/**
 * A short query matches so many names that a scan from the newest account soon fills a page.
 * For a longer one that scan is slow, so ARRAY makes PostgreSQL start from the trigram index.
 */
function buildCandidateCondition(query: string): SQL {
  const isMatch = buildNameCondition(candidateName, query);
  if (query.length < MIN_SELECTIVE_QUERY_LENGTH) return isMatch;
  return sql`${users.id} = ANY(ARRAY(
    SELECT ${candidateProfiles.userId} FROM ${candidateProfiles} WHERE ${isMatch}))`;
}

function buildEmailCondition(query: string): SQL {
  return like(users.email, `%${query.toLowerCase().replace(/[\\%_]/g, '\\$&')}%`);
}

/** Matches a name, a practice name or a part of an e-mail address, newest account first. */
export async function searchUsers(
  { db }: Context,
  query: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const { condition, order } = createKeyset([users.createdAt, users.id], 'desc', cursor);
  // One subquery per condition, because an OR across three tables can use none of their indexes.
  const idQueries = [
    buildEmailCondition(query),
    buildCandidateCondition(query),
    buildNameCondition(offices.name, query),
  ].map((matchCondition) =>
    db
      .select({ id: users.id })
      .from(users)
      .leftJoin(candidateProfiles, eq(candidateProfiles.userId, users.id))
      .leftJoin(offices, eq(offices.ownerUserId, users.id))
      .where(and(matchCondition, condition))
      .orderBy(...order)
      .limit(PAGE_QUERY_LIMIT),
  );

  const accounts = await db
    .select({ user: users, candidate: candidateProfiles, office: offices })
    .from(users)
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, users.id))
    .leftJoin(offices, eq(offices.ownerUserId, users.id))
    .where(inArray(users.id, sql`(${sql.join(idQueries, sql` UNION `)})`))
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(accounts, ({ user }) => [user.createdAt, user.id], serializeUserSummary);
}
