import {
  and,
  desc,
  eq,
  isNotNull,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {matchOptional} from '../db/matchOptional.js';
import {getCustomNameVector, listings} from '../db/schema/listings.js';
import {matchTextQuery, toTextQuery} from '../db/textSearch.js';
import {
  listingSummaryFields,
  matchLiveListings,
  toListingSummary,
} from '../listings/listingQueries.js';
import type {ListingSummary} from '../listings/listingSchemas.js';
import {memoizeByContext} from '../memoizeByContext.js';

const MAX_LISTING_COUNT = 6;

/** Bounds the rows read for a word that thousands of sellers have typed. */
const MAX_CUSTOM_NAME_MATCH_COUNT = 500;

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
  const localListings = search.city ? await findListings(context, search) : [];
  if (localListings.length === MAX_LISTING_COUNT) {
    return localListings;
  }
  const otherListings = (
    await findListings(context, {...search, city: undefined})
  ).filter(listing => listing.city !== search.city);
  return [...localListings, ...otherListings].slice(0, MAX_LISTING_COUNT);
}

async function findListings(
  context: AppContext,
  {modelIds, customNameWords, year, city}: ListingSearch,
): Promise<ListingSummary[]> {
  const now = context.clock.now();
  const textQuery = toTextQuery(customNameWords);
  const rows = await getStatement(context).execute({
    modelIds,
    textQuery,
    year,
    city,
    now,
  });
  return rows.map(row => toListingSummary(row, now));
}

const getStatement = memoizeByContext(({db}) => {
  const isLive = matchLiveListings(sql.placeholder('now'));
  // One short index scan for each model avoids sorting all of their listings.
  const idsOfModel = db
    .select({id: listings.id})
    .from(listings)
    .where(
      and(
        isLive,
        matchCityAndYear(listings),
        eq(listings.modelId, sql`matched_model_id`),
      ),
    )
    .orderBy(desc(listings.postedAt))
    .limit(MAX_LISTING_COUNT);
  const {id, city, year, postedAt} = listings;
  const customNameMatches = db
    .select({id, city, year, postedAt})
    .from(listings)
    .where(
      and(
        isLive,
        isNotNull(listings.customModelName),
        matchTextQuery(getCustomNameVector(listings), 'textQuery'),
      ),
    )
    .limit(MAX_CUSTOM_NAME_MATCH_COUNT)
    .as('matches');
  const idsOfCustomName = db
    .select({id: customNameMatches.id})
    .from(customNameMatches)
    .where(matchCityAndYear(customNameMatches))
    .orderBy(desc(customNameMatches.postedAt))
    .limit(MAX_LISTING_COUNT);
  const isCandidate = sql`${listings.id} = ANY (ARRAY (
    SELECT newest.id FROM unnest(${sql.placeholder('modelIds')}::uuid[]) AS matched_model_id, LATERAL ${idsOfModel} AS newest
    UNION ALL ${idsOfCustomName}))`;
  return db
    .select(listingSummaryFields)
    .from(listings)
    .where(isCandidate)
    .orderBy(isNotNull(listings.modelId), desc(listings.postedAt))
    .limit(MAX_LISTING_COUNT)
    .prepare('search_listings');
});

function matchCityAndYear({
  city,
  year,
}: Record<'city' | 'year', Column>): SQL | undefined {
  return and(matchOptional(city, eq, 'city'), matchOptional(year, eq, 'year'));
}
