import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {brands} from '../db/schema/catalogue.js';
import {defineRoute} from '../http/defineRoute.js';
import {brandSchema, vehicleTypeSchema} from './catalogueSchemas.js';

export const listBrands = defineRoute({
  operationId: 'listBrands',
  summary: 'Every brand, by name',
  method: 'get',
  path: '/brands',
  access: 'public',
  query: z.object({vehicleType: vehicleTypeSchema.optional()}),
  response: z.object({items: z.array(brandSchema), nextCursor: z.null()}),
  handler: ({context, query, request}) =>
    context.responseCache.getOrLoad(request.originalUrl, async () => {
      const {id, name, vehicleType, logoUrl} = brands;
      const items = await context.db
        .select({id, name, vehicleType, logoUrl})
        .from(brands)
        .where(query.vehicleType && eq(vehicleType, query.vehicleType))
        .orderBy(sql`lower(${name})`);
      return {items, nextCursor: null};
    }),
});
