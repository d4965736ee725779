import {and, desc, eq, gt, ne, sql} from 'drizzle-orm';
import {addDays} from '../calendar.js';
import type {AppContext} from '../context.js';
import {models} from '../db/schema/catalogue.js';
import {listings} from '../db/schema/listings.js';
import {matchLiveListings} from '../listings/listingQueries.js';
import {fitMarket, type PriceEstimator} from './fitMarket.js';

const MAX_AGE_DAYS = 365;

/** These bound the time and memory of one fit, whatever the size of the table. */
const MAX_MODEL_ROW_COUNT = 500;
const MAX_MARKET_ROW_COUNT = 2_000;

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

/** Fits the model's newest approved listings, beside those of its vehicle type. */
export async function loadPriceEstimator(
  {db, clock}: AppContext,
  modelId: string,
): Promise<PriceEstimator> {
  const now = clock.now();
  const isRecent = gt(listings.approvedAt, addDays(now, -MAX_AGE_DAYS));
  const vehicleType = db
    .select({vehicleType: models.vehicleType})
    .from(models)
    .where(eq(models.id, modelId));
  const modelRows = await db
    .select(comparableFields)
    .from(listings)
    .where(and(eq(listings.modelId, modelId), isRecent))
    .orderBy(desc(listings.approvedAt), desc(listings.id))
    .limit(MAX_MODEL_ROW_COUNT);
  const marketRows = await db
    .select(comparableFields)
    .from(listings)
    .where(
      and(
        eq(listings.vehicleType, vehicleType),
        ne(listings.modelId, modelId),
        matchLiveListings(now),
        isRecent,
      ),
    )
    .orderBy(desc(listings.postedAt), desc(listings.id))
    .limit(MAX_MARKET_ROW_COUNT);
  return fitMarket([...modelRows, ...marketRows]).createModelEstimator(modelId);
}
