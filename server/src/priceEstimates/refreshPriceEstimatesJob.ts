import {and, desc, eq, sql} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {listings} from '../db/schema/listings.js';
import {defineJob, type Job} from '../jobs/defineJob.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {matchLiveListings} from '../listings/listingQueries.js';
import type {PriceEstimator} from './fitMarket.js';
import {getPriceLabel} from './getPriceLabel.js';
import {comparableFields, loadPriceEstimator} from './loadPriceEstimator.js';
import type {PriceEstimate} from './priceEstimateSchemas.js';

/** The event loop is free between batches. */
const BATCH_SIZE = 50;

/** A further job takes the rest, since a job that runs for two minutes expires. */
const MAX_BATCH_COUNT = 10;

/** A smaller change of a bound is not worth rewriting the row. */
const MIN_RELATIVE_CHANGE = 0.02;

type BatchRow = Awaited<ReturnType<typeof loadBatch>>[number];

interface Cursor {
  postedAtText: string;
  id: string;
}

interface RefreshData {
  modelId: string;
  /** `newest` is one batch, which includes a listing that has just become live. */
  scope: 'newest' | 'all';
  /** The last listing that the previous job of this refresh reached. */
  cursor?: Cursor;
}

/** Stores an estimate and a label on the live listings of one model. */
export const refreshPriceEstimatesJob: Job<RefreshData> = defineJob({
  name: 'refresh-price-estimates',
  async handler(context, data) {
    const {modelId, scope} = data;
    let {cursor} = data;
    let estimator: PriceEstimator | undefined;
    for (let index = 0; index < MAX_BATCH_COUNT; index += 1) {
      const rows = await loadBatch(context, modelId, cursor);
      const lastRow = rows.at(-1);
      if (!lastRow) {
        return;
      }
      estimator ??= await loadPriceEstimator(context, modelId);
      await refreshBatch(context, estimator, rows);
      if (scope === 'newest') {
        return;
      }
      cursor = {postedAtText: lastRow.postedAtText, id: lastRow.id};
    }
    await enqueueJob(context, context.db, refreshPriceEstimatesJob, {
      ...data,
      cursor,
    });
  },
});

function loadBatch({db, clock}: AppContext, modelId: string, cursor?: Cursor) {
  return db
    .select({
      ...comparableFields,
      id: listings.id,
      version: listings.version,
      // A Date would drop the microseconds, and the next batch would skip rows.
      postedAtText: sql<string>`${listings.postedAt}::text`,
      priceEstimate: listings.priceEstimate,
      priceLabel: listings.priceLabel,
    })
    .from(listings)
    .where(
      and(
        eq(listings.modelId, modelId),
        matchLiveListings(clock.now()),
        cursor &&
          sql`(${listings.postedAt}, ${listings.id}) < (${cursor.postedAtText}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(listings.postedAt), desc(listings.id))
    .limit(BATCH_SIZE);
}

/** The `listings_notify` trigger watches neither column, so no event is published. */
async function refreshBatch(
  {db}: AppContext,
  estimator: PriceEstimator,
  rows: BatchRow[],
): Promise<void> {
  for (const row of rows) {
    const priceEstimate = estimator.estimatePrice(row, row.sellerId);
    const priceLabel = priceEstimate && getPriceLabel(row.price, priceEstimate);
    if (
      priceLabel !== row.priceLabel ||
      hasEstimateMoved(row.priceEstimate, priceEstimate)
    ) {
      // One row a statement cannot deadlock. `version` skips a row edited meanwhile.
      await db
        .update(listings)
        .set({priceEstimate, priceLabel})
        .where(and(eq(listings.id, row.id), eq(listings.version, row.version)));
    }
  }
}

function hasEstimateMoved(
  previous: PriceEstimate | null,
  next: PriceEstimate | null,
): boolean {
  if (!previous || !next) {
    return previous !== next;
  }
  return (['lowerBound', 'upperBound', 'comparableCount'] as const).some(
    key => Math.abs(next[key] / previous[key] - 1) >= MIN_RELATIVE_CHANGE,
  );
}
