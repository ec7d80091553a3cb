import { DrizzleQueryError } from 'drizzle-orm';

/** Ends a command with the error's message and exit code 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  // Drizzle's message has only the statement. PostgreSQL's has the reason.
  if (error instanceof DrizzleQueryError) console.error(error.cause?.message);
  process.exit(1);
}
