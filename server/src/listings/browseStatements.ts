import {and, asc, desc, eq, gt, gte, lt, lte, sql} from 'drizzle-orm';
import type {Database} from '../db/database.js';
import {matchOptional} from '../db/matchOptional.js';
import {listings} from '../db/schema/listings.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {matchLiveListings} from './listingQueries.js';
import type {ListingSort} from './listingSchemas.js';
import {unnamedListingFields} from './loadListingSummaries.js';

export const SORT_ORDERS = {
  newest: {keyName: 'postedAt', keyType: 'timestamptz', isDescending: true},
  priceAsc: {keyName: 'price', keyType: 'bigint', isDescending: false},
  priceDesc: {keyName: 'price', keyType: 'bigint', isDescending: true},
  kmAsc: {keyName: 'kmDriven', keyType: 'bigint', isDescending: false},
} as const satisfies Record<ListingSort, object>;

/** One statement per sort serves every combination of filters. */
export const getBrowseStatements = memoizeByContext(({db}) => ({
  newest: prepareBrowseStatement(db, 'newest'),
  priceAsc: prepareBrowseStatement(db, 'priceAsc'),
  priceDesc: prepareBrowseStatement(db, 'priceDesc'),
  kmAsc: prepareBrowseStatement(db, 'kmAsc'),
}));

function prepareBrowseStatement(db: Database, sort: ListingSort) {
  const {keyName, keyType, isDescending} = SORT_ORDERS[sort];
  const orderBy = isDescending ? desc : asc;
  const cursorId = sql`${sql.placeholder('cursorId')}::uuid`;
  const isAfterCursor = (isDescending ? lt : gt)(
    sql`(${listings[keyName]}, ${listings.id})`,
    sql`(${sql.placeholder('cursorKey')}::${sql.raw(keyType)}, ${cursorId})`,
  );
  return db
    .select(unnamedListingFields)
    .from(listings)
    .where(
      and(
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
    )
    .orderBy(orderBy(listings[keyName]), orderBy(listings.id))
    .limit(sql.placeholder('rowCount'))
    .prepare(`browse_listings_${sort}`);
}
