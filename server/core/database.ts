import { Socket } from 'node:net';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDeadlock, isForeignKeyViolation } from './database-errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

interface PoolOptions {
  maxSize: number;
  /** Applies to the client and to PostgreSQL, because a failed host does not close its sockets. */
  inactivityTimeoutMs: number;
}

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const REQUEST_POOL_OPTIONS = { maxSize: 10, inactivityTimeoutMs: 30_000 };
const CONNECTION_TIMEOUT_MS = 15_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

function createSocket(inactivityTimeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(inactivityTimeoutMs, () => socket.destroy());
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { maxSize, inactivityTimeoutMs }: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: () => createSocket(inactivityTimeoutMs),
    idle_in_transaction_session_timeout: inactivityTimeoutMs,
    lock_timeout: inactivityTimeoutMs,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(databaseUrl, logger, REQUEST_POOL_OPTIONS);
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle never releases a pooled connection whose BEGIN fails, so outages would drain the pool.
  db.transaction = async (runStatements, config) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const client = await pool.connect();
      try {
        return await drizzle(client, DRIZZLE_OPTIONS).transaction(runStatements, config);
      } catch (error) {
        // Suspension and deletion change rows of every feature, partly through cascades that
        // follow no lock order. A transaction that loses against one is run again.
        const isRetryable = isDeadlock(error) || isForeignKeyViolation(error);
        if (!isRetryable || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) throw error;
        logger.warn({ err: error, attemptCount }, 'retrying transaction');
      } finally {
        client.release();
      }
    }
  };
  return db;
}

/** Opens one connection, or throws an error that names DATABASE_URL. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${String(cause)}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  }
}

/** The row of a statement that returns exactly one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected 1 row, received 0');
  return row;
}

/** Builds a Drizzle `.prepare()` statement once per database. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db);
    queries.set(db, query);
    return query;
  };
}
