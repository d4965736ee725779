import {and, desc, eq, gt, isNotNull, sql, type SQL} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import {addDays, MINUTE_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {listings} from '../db/schema/listings.js';
import type {ListingRow} from '../listings/listingLifecycle.js';
import {matchLiveListings} from '../listings/listingQueries.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {
  fitMarket,
  type Comparable,
  type Market,
  type PriceEstimator,
} from './fitMarket.js';

type VehicleType = ListingRow['vehicleType'];

const MAX_AGE_DAYS = 365;

/** These bound the time and memory of one fit, whatever the size of the table. */
const MAX_MODEL_ROW_COUNT = 500;
const MAX_MARKET_ROW_COUNT = 2_000;

/** A smaller market is quick to fit, and needs the model's own comparables. */
const MIN_SHARED_OBSERVATION_COUNT = 200;

export const comparableFields = {
  modelId: sql<string>`${listings.modelId}`,
  sellerId: listings.sellerId,
  year: listings.year,
  kmDriven: listings.kmDriven,
  fuel: listings.fuel,
  transmission: listings.transmission,
  owners: listings.owners,
  price: listings.price,
};

const getSharedMarkets = memoizeByContext(
  () => new LRUCache<VehicleType, Market>({max: 2, ttl: MINUTE_MS}),
);

/** Fits the model's newest approved listings, starting from its vehicle type's fit. */
export async function loadPriceEstimator(
  context: AppContext,
  modelId: string,
): Promise<PriceEstimator> {
  const modelRows = await context.db
    .select({...comparableFields, vehicleType: listings.vehicleType})
    .from(listings)
    .where(
      and(
        eq(listings.modelId, modelId),
        matchRecentApproval(context.clock.now()),
      ),
    )
    .orderBy(desc(listings.approvedAt), desc(listings.id))
    .limit(MAX_MODEL_ROW_COUNT);
  const [firstRow] = modelRows;
  if (!firstRow) {
    return {estimatePrice: () => null};
  }
  const market = await loadMarket(context, firstRow.vehicleType, modelRows);
  return market.createModelEstimator(modelRows);
}

async function loadMarket(
  context: AppContext,
  vehicleType: VehicleType,
  modelRows: Comparable[],
): Promise<Market> {
  const sharedMarkets = getSharedMarkets(context);
  const sharedMarket = sharedMarkets.get(vehicleType);
  if (sharedMarket) {
    return sharedMarket;
  }
  const now = context.clock.now();
  const marketRows = await context.db
    .select(comparableFields)
    .from(listings)
    .where(
      and(
        eq(listings.vehicleType, vehicleType),
        isNotNull(listings.modelId),
        matchLiveListings(now),
        matchRecentApproval(now),
      ),
    )
    .orderBy(desc(listings.postedAt), desc(listings.id))
    .limit(MAX_MARKET_ROW_COUNT);
  const market = fitMarket(marketRows);
  if (market.observationCount < MIN_SHARED_OBSERVATION_COUNT) {
    return fitMarket([...modelRows, ...marketRows]);
  }
  sharedMarkets.set(vehicleType, market);
  return market;
}

function matchRecentApproval(now: Date): SQL {
  return gt(listings.approvedAt, addDays(now, -MAX_AGE_DAYS));
}
