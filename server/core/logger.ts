import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  stack?: string;
  cause?: LoggedError;
}

/** Omits messages: those of Drizzle, PostgreSQL and SMTP quote query parameters and addresses. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*$/gm)
      ?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export const LOG_SERIALIZERS = { err: serializeError };

export function createLogger(
  level: 'info' | 'warn' | 'silent',
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: LOG_SERIALIZERS }, destination);
}
