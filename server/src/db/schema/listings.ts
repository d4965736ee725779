import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import type {PriceEstimate} from '../../priceEstimates/priceEstimateSchemas.js';
import {createdAt, instant, version} from '../columns.js';
import {toSearchVector} from '../textSearch.js';
import {users} from './accounts.js';
import {brands, models, variants} from './catalogue.js';
import {cities} from './cities.js';
import {fuel, transmission, vehicleType} from './enums.js';

export const listingStatus = pgEnum('listing_status', [
  'pending',
  'live',
  'sold',
  'rejected',
  'expired',
]);

export const contactPreference = pgEnum('contact_preference', [
  'chatOnly',
  'chatAndCall',
]);

export const priceLabel = pgEnum('price_label', [
  'unusuallyLow',
  'good',
  'fair',
  'high',
]);

const IS_LIVE = sql`status = 'live'`;

const FILTER_COLUMN_NAMES = [
  'brandId',
  'modelId',
  'fuel',
  'transmission',
  'year',
  'price',
  'kmDriven',
  'expiresAt',
] as const;

type BrowseColumnName =
  | (typeof FILTER_COLUMN_NAMES)[number]
  | 'id'
  | 'vehicleType'
  | 'city'
  | 'postedAt';

export const listings = pgTable(
  'listings',
  {
    /** The id of the seller's draft, which makes publishing idempotent. */
    id: uuid().primaryKey(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    vehicleType: vehicleType().notNull(),
    brandId: uuid().references(() => brands.id),
    modelId: uuid().references(() => models.id),
    variantId: uuid().references(() => variants.id, {onDelete: 'set null'}),
    customBrandName: text(),
    customModelName: text(),
    year: integer().notNull(),
    fuel: fuel().notNull(),
    transmission: transmission().notNull(),
    kmDriven: integer().notNull(),
    owners: integer().notNull(),
    city: text()
      .notNull()
      .references(() => cities.id),
    price: integer().notNull(),
    description: text().notNull().default(''),
    photoUrls: text().array().notNull(),
    contactPreference: contactPreference().notNull().default('chatOnly'),
    status: listingStatus().notNull().default('pending'),
    rejectionReason: text(),
    views: integer().notNull().default(0),
    version: version(),
    createdAt: createdAt(),
    /** When the current content entered the moderation queue. */
    submittedAt: createdAt(),
    /** When the current content was approved; null while it is unapproved. */
    approvedAt: instant(),
    /** The latest approval or renewal: the posted date and the `newest` sort key. */
    postedAt: instant(),
    expiresAt: instant(),
    /** Both are written by `refreshPriceEstimatesJob`; null with too few comparables. */
    priceEstimate: jsonb().$type<PriceEstimate>(),
    priceLabel: priceLabel(),
  },
  table => [
    ...createBrowseIndexes(table),
    index('listings_live_custom_name')
      .using('gin', getCustomNameVector(table))
      .where(sql`${IS_LIVE} AND custom_model_name IS NOT NULL`),
    index('listings_live_expiry').on(table.expiresAt).where(IS_LIVE),
    index('listings_comparables').on(table.modelId, table.approvedAt, table.id),
    index().on(table.status, table.submittedAt, table.id),
    index().on(table.submittedAt, table.id),
    index().on(table.sellerId, table.createdAt),
    check(
      'listings_brand_present',
      sql`num_nonnulls(${table.brandId}, ${table.customBrandName}) = 1`,
    ),
    check(
      'listings_model_present',
      sql`num_nonnulls(${table.modelId}, ${table.customModelName}) = 1`,
    ),
    check(
      'listings_live_dated',
      sql`${table.status} <> 'live' OR num_nulls(${table.approvedAt}, ${table.postedAt}, ${table.expiresAt}) = 0`,
    ),
  ],
);

export const listingViews = pgTable(
  'listing_views',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id, {onDelete: 'cascade'}),
    viewerHash: text().notNull(),
    viewedOn: date().notNull(),
  },
  table => [
    primaryKey({columns: [table.listingId, table.viewedOn, table.viewerHash]}),
  ],
);

/** The brand and model names that a seller typed, for full-text search. */
export function getCustomNameVector(
  table: Record<'customBrandName' | 'customModelName', SQLWrapper>,
): SQL {
  return toSearchVector(
    sql`coalesce(${table.customBrandName}, '') || ' ' || ${table.customModelName}`,
  );
}

/**
 * Each index is ordered by its equality columns, a sort key and the id. The other
 * filter columns follow, so that a scan rejects a row without reading the table.
 */
function createBrowseIndexes(
  table: Record<BrowseColumnName, ExtraConfigColumn>,
): IndexBuilder[] {
  const createIndex = (
    name: string,
    keyNames: [BrowseColumnName, ...BrowseColumnName[]],
  ): IndexBuilder => {
    const [firstName, ...otherNames] = keyNames;
    const filterNames = FILTER_COLUMN_NAMES.filter(
      filterName => !keyNames.includes(filterName),
    );
    return index(`listings_live_${name}`)
      .on(
        table[firstName],
        ...[...otherNames, ...filterNames].map(columnName => table[columnName]),
      )
      .where(IS_LIVE);
  };
  return [
    createIndex('newest', ['vehicleType', 'postedAt', 'id']),
    createIndex('price', ['vehicleType', 'price', 'id']),
    createIndex('km', ['vehicleType', 'kmDriven', 'id']),
    createIndex('city_newest', ['vehicleType', 'city', 'postedAt', 'id']),
    createIndex('city_price', ['vehicleType', 'city', 'price', 'id']),
    createIndex('city_km', ['vehicleType', 'city', 'kmDriven', 'id']),
    createIndex('model_newest', ['modelId', 'postedAt', 'id', 'city']),
  ];
}
