import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);

/** node-postgres gives these failures a message but no code. */
const CONNECTION_ERROR_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** SQLSTATE classes: connection, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export function getRootCause(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The name of the unique, foreign key or check constraint that `error` reports. */
export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getRootCause(error);
  if (cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  return (
    cause instanceof Error &&
    (CONNECTION_ERROR_PATTERN.test(cause.message) ||
      ('code' in cause && SOCKET_ERROR_CODES.has(String(cause.code))))
  );
}
