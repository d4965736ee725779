import {and, desc, eq, isNotNull, sql, type SQL} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {getCustomNameVector, listings} from '../db/schema/listings.js';
import {matchWords, sortMatchesByNewest} from '../db/textSearch.js';
import {
  listingSummaryFields,
  matchLiveListings,
  toListingSummary,
} from '../listings/listingQueries.js';
import type {ListingSummary} from '../listings/listingSchemas.js';

const MAX_LISTING_COUNT = 6;

interface ListingSearch {
  modelIds: string[];
  /** Matched against the brand and model names that sellers typed. */
  customNameWords: string[];
  year: number | undefined;
  /** Listings in this city come first. */
  city: string | undefined;
}

export async function searchListings(
  context: AppContext,
  search: ListingSearch,
): Promise<ListingSummary[]> {
  const localListings = search.city
    ? await findListings(context, search, eq(listings.city, search.city))
    : [];
  if (localListings.length === MAX_LISTING_COUNT) {
    return localListings;
  }
  const otherListings = (await findListings(context, search)).filter(
    listing => listing.city !== search.city,
  );
  return [...localListings, ...otherListings].slice(0, MAX_LISTING_COUNT);
}

async function findListings(
  {db, clock}: AppContext,
  {modelIds, customNameWords, year}: ListingSearch,
  cityCondition?: SQL,
): Promise<ListingSummary[]> {
  const now = clock.now();
  const selectNewestIds = (condition: SQL | undefined, order: SQL) =>
    db
      .select({id: listings.id})
      .from(listings)
      .where(
        and(
          matchLiveListings(now),
          condition,
          cityCondition,
          year === undefined ? undefined : eq(listings.year, year),
        ),
      )
      .orderBy(order)
      .limit(MAX_LISTING_COUNT);
  // One short index scan for each model avoids sorting all of their listings.
  const idsOfModel = selectNewestIds(
    eq(listings.modelId, sql`matched_model_id`),
    desc(listings.postedAt),
  );
  const idsOfCustomName = selectNewestIds(
    and(
      isNotNull(listings.customModelName),
      matchWords(getCustomNameVector(listings), customNameWords),
    ),
    sortMatchesByNewest(listings.postedAt),
  );
  const rows = await db
    .select(listingSummaryFields)
    .from(listings)
    .where(
      sql`${listings.id} = ANY (ARRAY (
        SELECT newest.id FROM unnest(${sql.param(modelIds)}::uuid[]) AS matched_model_id, LATERAL ${idsOfModel} AS newest
        UNION ALL ${idsOfCustomName}))`,
    )
    .orderBy(isNotNull(listings.modelId), desc(listings.postedAt))
    .limit(MAX_LISTING_COUNT);
  return rows.map(row => toListingSummary(row, now));
}
