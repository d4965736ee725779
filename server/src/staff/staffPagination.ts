import {z} from 'zod';
import {createIntegerParameter} from '../http/fieldSchemas.js';
import {pageQuerySchema} from '../http/pagination.js';

export const staffPageQuerySchema = z.object({
  offset: createIntegerParameter(0).default(0),
  limit: pageQuerySchema.shape.limit,
});

export function createStaffPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
) {
  return z.object({items: z.array(itemSchema), totalCount: z.int()});
}
