import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type DestinationStream, type Logger} from 'pino';

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {error: serializeError}}, destination);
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
