import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

/** A query must use the same expression as its GIN index. */
export function toSearchVector(text: SQLWrapper): SQL {
  return sql`to_tsvector('simple', ${text})`;
}

/**
 * Matches a vector that has every word; the last one may be incomplete. `words` must
 * hold only letters and digits, because they become tsquery syntax.
 */
export function matchWords(vector: SQL, words: string[]): SQL {
  const suffix = (words.at(-1)?.length ?? 0) > 1 ? ':*' : '';
  return words.length === 0
    ? sql`false`
    : sql`${vector} @@ to_tsquery('simple', ${words.join(' & ') + suffix})`;
}

/**
 * Sorts without an index. Walking a date index instead of the GIN index, as the
 * planner prefers under a LIMIT, reads the whole table for a rare word.
 */
export function sortMatchesByNewest(instant: SQLWrapper): SQL {
  return sql`${instant} AT TIME ZONE 'UTC' DESC`;
}
