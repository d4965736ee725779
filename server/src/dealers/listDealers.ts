import {and, eq, gt, sql} from 'drizzle-orm';
import {z} from 'zod';
import {findCityOrThrow, type CityRow} from '../cities/findCityOrThrow.js';
import type {Database} from '../db/database.js';
import {dealers} from '../db/schema/dealers.js';
import {defineRoute} from '../http/defineRoute.js';
import {cityIdSchema} from '../http/fieldSchemas.js';
import {
  createPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
} from '../http/pagination.js';
import {
  createDistanceExpression,
  dealerFields,
  matchVerifiedDealers,
  type Position,
} from './dealerQueries.js';
import {
  dealerFilterSchema,
  dealerSchema,
  positionParameter,
  type DealerFilter,
} from './dealerSchemas.js';

const CENTRE_OF_INDIA: Position = {lat: 22, lng: 79};

const querySchema = pageQuerySchema.extend({
  ...dealerFilterSchema.shape,
  city: cityIdSchema.optional(),
  near: positionParameter
    .optional()
    .describe('The position to sort from, in degrees: `lat,lng`'),
});

const dealerPageSchema = createPageSchema(dealerSchema)
  .extend({
    nearestCity: z
      .string()
      .nullable()
      .describe('If `city` has no matching dealer, the nearest city that has'),
  })
  .meta({id: 'DealerPage'});

export const listDealers = defineRoute({
  operationId: 'listDealers',
  summary:
    'Verified dealers, nearest first to `near` or to the centre of `city`',
  method: 'get',
  path: '/dealers',
  access: 'public',
  query: querySchema,
  response: dealerPageSchema,
  handler: ({context, query, request}) =>
    context.responseCache.getOrLoad(request.originalUrl, () =>
      loadDealerPage(context.db, query),
    ),
});

async function loadDealerPage(
  db: Database,
  query: z.infer<typeof querySchema>,
): Promise<z.infer<typeof dealerPageSchema>> {
  const cursor = decodeCursor(query.cursor);
  const city = query.city ? await findCityOrThrow(db, query.city) : undefined;
  const distance = createDistanceExpression(
    query.near ?? city ?? CENTRE_OF_INDIA,
  );
  const rows = await db
    .select({...dealerFields, sortKey: distance})
    .from(dealers)
    .where(
      and(
        matchVerifiedDealers(query),
        city && eq(dealers.city, city.id),
        cursor &&
          gt(
            sql`(${distance}, ${dealers.id})`,
            sql`(${cursor.sortKey}::bigint, ${cursor.id})`,
          ),
      ),
    )
    .orderBy(distance, dealers.id)
    .limit(query.limit + 1);
  const page = createPage(
    rows,
    query.limit,
    ({sortKey, ...dealer}) => dealer,
    row => row,
  );
  const isCityEmpty = city && !cursor && rows.length === 0;
  return {
    ...page,
    nearestCity: isCityEmpty ? await findNearestCityId(db, city, query) : null,
  };
}

async function findNearestCityId(
  db: Database,
  origin: CityRow,
  filter: DealerFilter,
): Promise<string | null> {
  const [nearestDealer] = await db
    .select({city: dealers.city})
    .from(dealers)
    .where(matchVerifiedDealers(filter))
    .orderBy(createDistanceExpression(origin))
    .limit(1);
  return nearestDealer?.city ?? null;
}
