import {z} from 'zod';
import {dealers} from '../db/schema/dealers.js';
import {defineRoute} from '../http/defineRoute.js';
import {idSchema} from '../http/fieldSchemas.js';
import {matchVerifiedDealers} from './dealerQueries.js';
import {dealerFilterSchema} from './dealerSchemas.js';

const dealerPinSchema = z
  .object({id: idSchema, name: z.string(), lat: z.number(), lng: z.number()})
  .meta({id: 'DealerPin'});

/** Not paged: a cluster's count is right only if the map has every pin in view. */
export const listDealerPins = defineRoute({
  operationId: 'listDealerPins',
  summary: 'The name and position of every matching verified dealer',
  method: 'get',
  path: '/dealers/pins',
  access: 'public',
  query: dealerFilterSchema,
  response: z.object({items: z.array(dealerPinSchema), nextCursor: z.null()}),
  handler: ({context, query, request}) =>
    context.responseCache.getOrLoad(request.originalUrl, async () => {
      const {id, name, lat, lng} = dealers;
      const items = await context.db
        .select({id, name, lat, lng})
        .from(dealers)
        .where(matchVerifiedDealers(query))
        .orderBy(id);
      return {items, nextCursor: null};
    }),
});
