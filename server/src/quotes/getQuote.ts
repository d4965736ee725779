import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {getIndiaDate} from '../calendar.js';
import {findCityOrThrow} from '../cities/findCityOrThrow.js';
import type {AppContext} from '../context.js';
import {models, variants} from '../db/schema/catalogue.js';
import {chargeRules} from '../db/schema/chargeRules.js';
import {ApiError, assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {cityIdSchema, idParamsSchema} from '../http/fieldSchemas.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {calculateQuote} from './calculateQuote.js';
import {priceQuoteSchema, type PriceQuote} from './quoteSchemas.js';

const querySchema = z.object({
  city: cityIdSchema,
  hasLoan: z
    .enum(['true', 'false'])
    .optional()
    .describe('true adds the hypothecation fee'),
});

export const getQuote = defineRoute({
  operationId: 'getQuote',
  summary: "A variant's itemised on-road price in a city",
  method: 'get',
  path: '/variants/{id}/quote',
  access: 'public',
  params: idParamsSchema,
  query: querySchema,
  response: priceQuoteSchema,
  handler: ({context, params, query, request}) =>
    context.responseCache.getOrLoad(request.originalUrl, () =>
      loadQuote(context, params.id, query),
    ),
});

const getVariantStatement = memoizeByContext(({db}) =>
  db
    .select({
      status: models.status,
      vehicleType: models.vehicleType,
      fuel: variants.fuel,
      exShowroomPrice: variants.exShowroomPrice,
      engineCc: variants.engineCc,
      motorKw: variants.motorKw,
      lengthMm: variants.lengthMm,
    })
    .from(variants)
    .innerJoin(models, eq(models.id, variants.modelId))
    .where(eq(variants.id, sql.placeholder('variantId')))
    .prepare('select_quoted_variant'),
);

async function loadQuote(
  context: AppContext,
  variantId: string,
  query: z.infer<typeof querySchema>,
): Promise<PriceQuote> {
  const {db, clock, responseCache} = context;
  const [variant] = await getVariantStatement(context).execute({variantId});
  assertFound(variant, `Variant ${variantId}`);
  if (variant.status === 'upcoming') {
    throw new ApiError(
      'MODEL_NOT_LAUNCHED',
      `Variant ${variantId} belongs to an upcoming model`,
    );
  }

  const city = await findCityOrThrow(db, query.city);
  const rules = await responseCache.getOrLoadData(
    `charge-rules:${variant.vehicleType}`,
    async () =>
      db
        .select()
        .from(chargeRules)
        .where(eq(chargeRules.vehicleType, variant.vehicleType))
        .orderBy(chargeRules.id),
  );
  const quote = calculateQuote(rules, {
    ...variant,
    stateCode: city.stateCode,
    insuranceZone: city.insuranceZone,
    date: getIndiaDate(clock.now()),
    hasLoan: query.hasLoan === 'true',
  });
  return {variantId, city: city.id, stateCode: city.stateCode, ...quote};
}
