import {desc} from 'drizzle-orm';
import {z} from 'zod';
import {cities} from '../db/schema/cities.js';
import {defineRoute} from '../http/defineRoute.js';

const citySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    stateCode: z.string(),
    stateName: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({id: 'City'});

export const listCities = defineRoute({
  operationId: 'listCities',
  summary: 'Every city, largest first',
  method: 'get',
  path: '/cities',
  access: 'public',
  response: z.object({items: z.array(citySchema), nextCursor: z.null()}),
  handler: ({context}) =>
    context.responseCache.getOrLoad('cities', async () => {
      const {id, name, stateCode, stateName, lat, lng} = cities;
      const items = await context.db
        .select({id, name, stateCode, stateName, lat, lng})
        .from(cities)
        .orderBy(desc(cities.population));
      return {items, nextCursor: null};
    }),
});
