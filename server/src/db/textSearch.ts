import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

/** A query must use the same expression as its GIN index. */
export function toSearchVector(text: SQLWrapper): SQL {
  return sql`to_tsvector('simple', ${text})`;
}

/**
 * A tsquery for text that has every word; the last one may be incomplete. `words` must
 * hold only letters and digits, because they become its syntax. Null matches nothing.
 */
export function toTextQuery(words: string[]): string | null {
  const suffix = (words.at(-1)?.length ?? 0) > 1 ? ':*' : '';
  return words.length === 0 ? null : words.join(' & ') + suffix;
}

/** The parameter named `parameterName` takes a result of `toTextQuery`. */
export function matchTextQuery(vector: SQL, parameterName: string): SQL {
  return sql`${vector} @@ to_tsquery('simple', ${sql.placeholder(parameterName)})`;
}

/**
 * Sorts without an index. Walking a date index instead of the GIN index, as the
 * planner prefers under a LIMIT, reads the whole table for a rare word.
 */
export function sortMatchesByNewest(instant: SQLWrapper): SQL {
  return sql`${instant} AT TIME ZONE 'UTC' DESC`;
}
