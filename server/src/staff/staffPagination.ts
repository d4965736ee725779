import {sql, type SQLWrapper} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../db/database.js';
import {createIntegerParameter} from '../http/fieldSchemas.js';
import {pageQuerySchema} from '../http/pagination.js';

/** An exact count reads every matching row. The console states this limit. */
const MAX_TOTAL_COUNT = 10_000;

export const staffPageQuerySchema = z.object({
  offset: createIntegerParameter(0).default(0),
  limit: pageQuerySchema.shape.limit,
});

export function createStaffPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
) {
  return z.object({
    items: z.array(itemSchema),
    totalCount: z
      .int()
      .nullable()
      .describe(`Null if more than ${MAX_TOTAL_COUNT} records match`),
  });
}

/** The `totalCount` of a page whose records `query` selects. */
export async function countMatches(
  db: Database,
  query: {limit(rowCount: number): SQLWrapper},
): Promise<number | null> {
  const matches = query.limit(MAX_TOTAL_COUNT + 1);
  const rowCount = await db.$count(sql`${matches} AS matches`);
  return rowCount > MAX_TOTAL_COUNT ? null : rowCount;
}
