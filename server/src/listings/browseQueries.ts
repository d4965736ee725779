import {and, asc, desc, eq, gt, gte, lt, lte, sql} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {matchOptional} from '../db/matchOptional.js';
import {listings} from '../db/schema/listings.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {matchLiveListings} from './listingQueries.js';
import type {ListingSort} from './listingSchemas.js';
import {
  prepareLiveListingQuery,
  type LiveListingQuery,
} from './prepareLiveListingQuery.js';

export const SORT_ORDERS = {
  newest: {keyName: 'postedAt', keyType: 'timestamptz', isDescending: true},
  priceAsc: {keyName: 'price', keyType: 'bigint', isDescending: false},
  priceDesc: {keyName: 'price', keyType: 'bigint', isDescending: true},
  kmAsc: {keyName: 'kmDriven', keyType: 'bigint', isDescending: false},
} as const satisfies Record<ListingSort, object>;

/** One statement per sort serves every combination of filters. */
export const getBrowseQueries = memoizeByContext(context => ({
  newest: prepareBrowseQuery(context, 'newest'),
  priceAsc: prepareBrowseQuery(context, 'priceAsc'),
  priceDesc: prepareBrowseQuery(context, 'priceDesc'),
  kmAsc: prepareBrowseQuery(context, 'kmAsc'),
}));

function prepareBrowseQuery(
  context: AppContext,
  sort: ListingSort,
): LiveListingQuery {
  const {keyName, keyType, isDescending} = SORT_ORDERS[sort];
  const orderBy = isDescending ? desc : asc;
  const cursorId = sql`${sql.placeholder('cursorId')}::uuid`;
  const isAfterCursor = (isDescending ? lt : gt)(
    sql`(${listings[keyName]}, ${listings.id})`,
    sql`(${sql.placeholder('cursorKey')}::${sql.raw(keyType)}, ${cursorId})`,
  );
  return prepareLiveListingQuery(context, `browse_listings_${sort}`, {
    condition: and(
      matchLiveListings(sql.placeholder('now')),
      eq(listings.vehicleType, sql.placeholder('vehicleType')),
      matchOptional(listings.city, eq, 'city'),
      matchOptional(listings.brandId, eq, 'brandId'),
      matchOptional(listings.modelId, eq, 'modelId'),
      matchOptional(listings.fuel, eq, 'fuel'),
      matchOptional(listings.transmission, eq, 'transmission'),
      matchOptional(listings.price, gte, 'priceMin'),
      matchOptional(listings.price, lte, 'priceMax'),
      matchOptional(listings.year, gte, 'yearMin'),
      matchOptional(listings.year, lte, 'yearMax'),
      matchOptional(listings.kmDriven, lte, 'kmMax'),
      sql`(${cursorId} IS NULL OR ${isAfterCursor})`,
    ),
    ordering: [orderBy(listings[keyName]), orderBy(listings.id)],
    limit: sql.placeholder('rowCount'),
  });
}
