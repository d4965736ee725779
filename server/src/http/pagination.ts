import {z} from 'zod';
import {createFieldError} from './ApiError.js';
import {createIntegerParameter, idSchema} from './fieldSchemas.js';

/** The position after a row: its numeric sort key, then its id as the tie-break. */
export interface Cursor {
  sortKey: number;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Large enough for a timestamp in milliseconds, and a valid `Date`. */
const MAX_SORT_KEY = 1e14;

const cursorPartsSchema = z.tuple([
  z.coerce.number().int().min(0).max(MAX_SORT_KEY),
  idSchema,
]);

export const pageQuerySchema = z.object({
  cursor: z.string().max(100).optional(),
  limit: createIntegerParameter(1, 50).default(20),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export function decodeCursor(text: string | undefined): Cursor | undefined {
  if (!text) {
    return undefined;
  }
  const parts = cursorPartsSchema.safeParse(text.split('_'));
  if (!parts.success) {
    throw createFieldError('cursor', 'INVALID', 'Must be a nextCursor value');
  }
  return {sortKey: parts.data[0], id: parts.data[1]};
}

/** `rows` must have been selected with `limit + 1`, to detect a further page. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  getCursor: (row: Row) => Cursor,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const cursor = lastRow && getCursor(lastRow);
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: cursor ? `${cursor.sortKey}_${cursor.id}` : null,
  };
}
