import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {MINUTE_MS} from '../calendar.js';
import {defineRoute} from '../http/defineRoute.js';
import {createIntegerParameter, idParamsSchema} from '../http/fieldSchemas.js';
import {assertValidYear} from '../listings/assertValidContent.js';
import {listingContentSchema} from '../listings/listingSchemas.js';
import {memoizeByContext} from '../memoizeByContext.js';
import type {PriceEstimator} from './fitMarket.js';
import {loadPriceEstimator} from './loadPriceEstimator.js';
import {priceEstimateSchema} from './priceEstimateSchemas.js';

const {year, kmDriven, owners, fuel, transmission} = listingContentSchema.shape;

/** A seller asks again after each change to the form; one fit serves them all. */
const getEstimatorCache = memoizeByContext(
  context =>
    new LRUCache<string, PriceEstimator>({
      // An estimator holds up to 100 KB.
      max: 50,
      ttl: MINUTE_MS,
      ignoreFetchAbort: true,
      fetchMethod: modelId => loadPriceEstimator(context, modelId),
    }),
);

export const getPriceEstimate = defineRoute({
  operationId: 'getPriceEstimate',
  summary: 'What other sellers ask for a similar vehicle',
  method: 'get',
  path: '/models/{id}/price-estimate',
  access: 'optional',
  params: idParamsSchema,
  query: z.object({
    year: createIntegerParameter(0).pipe(year),
    kmDriven: createIntegerParameter(0).pipe(kmDriven),
    owners: createIntegerParameter(0).pipe(owners),
    fuel,
    transmission,
  }),
  response: z
    .object({
      /** Absent with fewer than 8 comparables. */
      priceEstimate: priceEstimateSchema.optional(),
    })
    .meta({id: 'PriceEstimateResponse'}),
  async handler({context, user, params, query}) {
    assertValidYear(query.year, context.clock.now());
    const estimator = await getEstimatorCache(context).forceFetch(params.id);
    return {
      priceEstimate: estimator.estimatePrice(query, user?.id) ?? undefined,
    };
  },
});
