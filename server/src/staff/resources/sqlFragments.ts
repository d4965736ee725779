import {eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {maskPhoneNumbers} from '../maskPhoneNumbers.js';

/** No condition if `value` is undefined, which is an unset filter. */
export function matchIfSet(
  expression: SQLWrapper,
  value: unknown,
): SQL | undefined {
  return value === undefined ? undefined : eq(expression, value);
}

/** Selects a timestamp as ISO 8601 text. Null stays null. */
export function selectInstant(column: SQLWrapper): SQL<string> {
  return sql`${column}`.mapWith(text => new Date(text).toISOString());
}

/** Staff can search by a user's number, but never read it. Null stays null. */
export function selectMaskedPhone(column: SQLWrapper): SQL<string> {
  return sql`${column}`.mapWith(maskPhoneNumbers);
}
