import {isNotNull, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import {brands, models} from '../db/schema/catalogue.js';
import {listings} from '../db/schema/listings.js';
import {getListingStatus} from './listingLifecycle.js';
import type {ListingSummary} from './listingSchemas.js';

/** The fields of a summary that the listing's own row holds. */
export const listingCardFields = {
  id: listings.id,
  vehicleType: listings.vehicleType,
  modelId: listings.modelId,
  year: listings.year,
  fuel: listings.fuel,
  transmission: listings.transmission,
  kmDriven: listings.kmDriven,
  owners: listings.owners,
  city: listings.city,
  price: listings.price,
  priceLabel: listings.priceLabel,
  coverUrl: sql<string>`${listings.photoUrls}[1]`,
  photoCount: sql<number>`cardinality(${listings.photoUrls})`,
  status: listings.status,
  postedAt: listings.postedAt,
  expiresAt: listings.expiresAt,
};

/** Needs no join: `db.select(listingSummaryFields).from(listings)`. */
export const listingSummaryFields = {
  ...listingCardFields,
  brandName: sql<string>`coalesce((SELECT ${brands.name} FROM ${brands} WHERE ${brands.id} = ${listings.brandId}), ${listings.customBrandName})`,
  modelName: sql<string>`coalesce((SELECT ${models.name} FROM ${models} WHERE ${models.id} = ${listings.modelId}), ${listings.customModelName})`,
};

export type ListingSummaryRow = SelectResultFields<typeof listingSummaryFields>;

/** Anyone may read approved content, whether it is live, sold or expired. */
export const isListingPublic = isNotNull(listings.approvedAt);

/** The status is a literal, so that the partial indexes apply. */
export function matchLiveListings(now: Date | Placeholder): SQL {
  return sql`(${listings.status} = 'live' AND ${listings.expiresAt} > ${now})`;
}

export function toListingSummary(
  row: ListingSummaryRow,
  now: Date,
): ListingSummary {
  const status = getListingStatus(row, now);
  return {
    id: row.id,
    vehicleType: row.vehicleType,
    modelId: row.modelId,
    brandName: row.brandName,
    modelName: row.modelName,
    year: row.year,
    fuel: row.fuel,
    transmission: row.transmission,
    kmDriven: row.kmDriven,
    owners: row.owners,
    city: row.city,
    price: row.price,
    priceLabel:
      status === 'live' && row.priceLabel ? row.priceLabel : undefined,
    coverUrl: row.coverUrl,
    photoCount: row.photoCount,
    status,
    postedAt: row.postedAt?.toISOString() ?? null,
  };
}

export function formatListingTitle(
  listing: Pick<ListingSummary, 'year' | 'brandName' | 'modelName'>,
): string {
  return `${listing.year} ${listing.brandName} ${listing.modelName}`;
}
