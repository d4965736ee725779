import {sql} from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAt, instant, version} from '../columns.js';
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
  },
  table => [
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
