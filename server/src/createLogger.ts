import {DrizzleQueryError} from 'drizzle-orm';
import {destination, pino, type DestinationStream, type Logger} from 'pino';

/** One write for each request would cost more than its query. pino flushes on exit. */
const BUFFER_OPTIONS = {sync: false, minLength: 4096, periodicFlush: 250};

export function createLogger(
  level: string,
  stream: DestinationStream = destination(BUFFER_OPTIONS),
): Logger {
  return pino({level, serializers: {error: serializeError}}, stream);
}

/**
 * Serializes the `error` field of a log entry. Drizzle's message and PostgreSQL's
 * `detail` contain query parameters, such as phone numbers, so both are omitted.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return {query: error.query, ...serializeError(error.cause)};
  }
  // pg-boss reports an error as a plain object with these fields.
  const {message = String(error), code, stack, cause} = Object(error);
  return {message, code, stack, cause: cause && serializeError(cause)};
}
