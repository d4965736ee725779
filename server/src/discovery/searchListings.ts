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
import type {Database} from '../db/database.js';
import {matchOptional} from '../db/matchOptional.js';
import {getCustomNameVector, listings} from '../db/schema/listings.js';
import {matchTextQuery, toTextQuery} from '../db/textSearch.js';
import {matchLiveListings} from '../listings/listingQueries.js';
import type {ListingSummary} from '../listings/listingSchemas.js';
import {prepareLiveListingQuery} from '../listings/prepareLiveListingQuery.js';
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

export function searchListings(
  context: AppContext,
  {modelIds, customNameWords, year, city}: ListingSearch,
): Promise<ListingSummary[]> {
  const textQuery = toTextQuery(customNameWords);
  return getSearchQuery(context)({modelIds, textQuery, year, city});
}

const getSearchQuery = memoizeByContext(context =>
  prepareLiveListingQuery(context, 'search_listings', {
    condition: sql`${listings.id} = ANY (ARRAY (
      ${selectIdsByModel(context.db, matchCity(listings.city))}
      UNION ALL ${selectIdsByModel(context.db)}
      UNION ALL ${selectIdsByCustomName(context.db)}))`,
    ordering: [
      desc(matchCity(listings.city)),
      isNotNull(listings.modelId),
      desc(listings.postedAt),
    ],
    limit: MAX_LISTING_COUNT,
  }),
);

/** One short index scan for each model avoids sorting all of their listings. */
function selectIdsByModel(db: Database, condition?: SQL): SQL {
  const newestOfModel = db
    .select({id: listings.id, postedAt: listings.postedAt})
    .from(listings)
    .where(
      and(
        matchLiveListings(sql.placeholder('now')),
        eq(listings.modelId, sql`matched_model_id`),
        matchOptional(listings.year, eq, 'year'),
        condition,
      ),
    )
    .orderBy(desc(listings.postedAt))
    .limit(MAX_LISTING_COUNT);
  return sql`(SELECT newest.id
    FROM unnest(${sql.placeholder('modelIds')}::uuid[]) AS matched_model_id, LATERAL ${newestOfModel} AS newest
    ORDER BY newest.posted_at DESC LIMIT ${MAX_LISTING_COUNT})`;
}

function selectIdsByCustomName(db: Database) {
  const {id, city, year, postedAt} = listings;
  const matches = db
    .select({id, city, year, postedAt})
    .from(listings)
    .where(
      and(
        matchLiveListings(sql.placeholder('now')),
        isNotNull(listings.customModelName),
        matchTextQuery(getCustomNameVector(listings), 'textQuery'),
      ),
    )
    .limit(MAX_CUSTOM_NAME_MATCH_COUNT)
    .as('matches');
  return db
    .select({id: matches.id})
    .from(matches)
    .where(matchOptional(matches.year, eq, 'year'))
    .orderBy(desc(matchCity(matches.city)), desc(matches.postedAt))
    .limit(MAX_LISTING_COUNT);
}

/** Null, and so true of no row, for a search without a city. */
function matchCity(city: Column): SQL {
  return sql`(${city} = ${sql.placeholder('city')})`;
}
