import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantSchema, type Page } from '@/shared/schemas/common';
import { ValidationError } from './errors';

const PAGE_SIZE = 20;
/** One row more than a page. The extra row shows that a next page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Precedes every id, so a prepared statement can use it in the sort key of its first page. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export type SortKey = [time: Date, id: string];

interface Keyset {
  /** Selects the rows after the cursor. Undefined on the first page. */
  condition: SQL | undefined;
  order: SQL[];
}

const sortKeySchema = z.tuple([instantSchema, idSchema]);

function encodeCursor([time, id]: SortKey): string {
  return Buffer.from(`${time.toISOString()} ${id}`).toString('base64url');
}

export function decodeCursor(cursor: string): SortKey {
  const result = sortKeySchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (result.success) return result.data;
  throw new ValidationError({
    cursor: { code: 'invalid_value', message: 'cursor must be the nextCursor of an earlier page' },
  });
}

export function createKeyset(
  [timeColumn, idColumn]: [SQLWrapper, SQLWrapper],
  direction: 'asc' | 'desc',
  cursor: string | undefined,
): Keyset {
  const order = [timeColumn, idColumn].map(direction === 'asc' ? asc : desc);
  if (cursor === undefined) return { condition: undefined, order };

  const [time, id] = decodeCursor(cursor);
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return { condition: sql`(${timeColumn}, ${idColumn}) ${operator} (${time}, ${id})`, order };
}

/** Builds a page from the rows of a query limited to PAGE_QUERY_LIMIT. */
export function createPage<Row, Item>(
  rows: Row[],
  getSortKey: (row: Row) => SortKey,
  serializeRow: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map((row) => serializeRow(row)),
    nextCursor: lastRow && rows.length > PAGE_SIZE ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
