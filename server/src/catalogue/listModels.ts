import {
  and,
  asc,
  between,
  desc,
  eq,
  exists,
  gt,
  gte,
  inArray,
  lt,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../db/database.js';
import {brands, models, variants} from '../db/schema/catalogue.js';
import {defineRoute} from '../http/defineRoute.js';
import {
  createIntegerParameter,
  createListParameter,
  idSchema,
  MAX_INTEGER,
} from '../http/fieldSchemas.js';
import {
  createPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
  type Page,
} from '../http/pagination.js';
import {
  bodyTypeSchema,
  fuelSchema,
  modelStatusSchema,
  modelSummarySchema,
  vehicleTypeSchema,
  type ModelSummary,
} from './catalogueSchemas.js';
import {
  modelPopularityKey,
  modelPriceMin,
  modelRatingKey,
  modelSummaryFields,
} from './modelQueries.js';

const querySchema = pageQuerySchema.extend({
  vehicleType: vehicleTypeSchema.optional(),
  ids: createListParameter(idSchema).optional(),
  brandId: createListParameter(idSchema).optional(),
  bodyType: createListParameter(bodyTypeSchema).optional(),
  fuel: createListParameter(fuelSchema).optional(),
  priceMin: createIntegerParameter(0).optional(),
  priceMax: createIntegerParameter(0).optional(),
  status: createListParameter(modelStatusSchema).optional(),
  sort: z
    .enum(['popular', 'priceAsc', 'priceDesc', 'rating', 'launchDate'])
    .default('popular'),
});

type ModelQuery = z.infer<typeof querySchema>;

/** Each key is an integer, and puts the models that lack its value last. */
const SORT_ORDERS: Record<
  ModelQuery['sort'],
  {key: SQL; isDescending: boolean}
> = {
  popular: {key: modelPopularityKey, isDescending: true},
  rating: {key: modelRatingKey, isDescending: true},
  priceAsc: {
    key: sql`coalesce(${modelPriceMin}, ${MAX_INTEGER})`,
    isDescending: false,
  },
  priceDesc: {key: sql`coalesce(${modelPriceMin}, 0)`, isDescending: true},
  launchDate: {
    key: sql`coalesce(${models.expectedLaunch} - DATE '0001-01-01', ${MAX_INTEGER})`,
    isDescending: false,
  },
};

export const listModels = defineRoute({
  operationId: 'listModels',
  summary:
    'Filtered models: launched and upcoming ones, unless `status` is given',
  method: 'get',
  path: '/models',
  access: 'public',
  query: querySchema,
  response: createPageSchema(modelSummarySchema),
  handler: ({context, query, request}) =>
    context.responseCache.getOrLoad(request.originalUrl, () =>
      loadModelPage(context.db, query),
    ),
});

async function loadModelPage(
  db: Database,
  query: ModelQuery,
): Promise<Page<ModelSummary>> {
  const {key, isDescending} = SORT_ORDERS[query.sort];
  const orderBy = isDescending ? desc : asc;
  const cursor = decodeCursor(query.cursor);
  const rows = await db
    .select({...modelSummaryFields, sortKey: sql`${key}`.mapWith(Number)})
    .from(models)
    .innerJoin(brands, eq(brands.id, models.brandId))
    .where(
      and(
        inArray(models.status, query.status ?? ['launched', 'upcoming']),
        query.vehicleType && eq(models.vehicleType, query.vehicleType),
        query.ids && inArray(models.id, query.ids),
        query.brandId && inArray(models.brandId, query.brandId),
        query.bodyType && inArray(models.bodyType, query.bodyType),
        matchFuelAndPrice(db, query),
        cursor &&
          (isDescending ? lt : gt)(
            sql`(${key}, ${models.id})`,
            sql`(${cursor.sortKey}::bigint, ${cursor.id})`,
          ),
      ),
    )
    .orderBy(orderBy(key), orderBy(models.id))
    .limit(query.limit + 1);
  return createPage(
    rows,
    query.limit,
    ({sortKey, ...model}) => model,
    row => row,
  );
}

/** One variant must satisfy both filters: `fuel` and the price range cannot match different ones. */
function matchFuelAndPrice(db: Database, query: ModelQuery): SQL | undefined {
  if (
    !query.fuel &&
    query.priceMin === undefined &&
    query.priceMax === undefined
  ) {
    return undefined;
  }
  const {priceMin = 0, priceMax = MAX_INTEGER} = query;
  const hasVariant = (condition?: SQL): SQL =>
    exists(
      db
        .select({id: variants.id})
        .from(variants)
        .where(
          and(
            eq(variants.modelId, models.id),
            query.fuel && inArray(variants.fuel, query.fuel),
            condition,
          ),
        ),
    );
  return or(
    and(
      ne(models.status, 'upcoming'),
      hasVariant(between(variants.exShowroomPrice, priceMin, priceMax)),
    ),
    and(
      eq(models.status, 'upcoming'),
      query.fuel && hasVariant(),
      query.priceMin === undefined
        ? undefined
        : gte(models.expectedPriceMax, priceMin),
      query.priceMax === undefined
        ? undefined
        : lte(models.expectedPriceMin, priceMax),
    ),
  );
}
