import {sql} from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAt, id, version} from '../columns.js';
import {fuel, transmission, vehicleType} from './enums.js';

export type Specs = Record<
  string,
  Array<{label: string; value: string; unit: string}>
>;

export const modelStatus = pgEnum('model_status', [
  'launched',
  'upcoming',
  'discontinued',
]);

export const bodyType = pgEnum('body_type', [
  'hatchback',
  'sedan',
  'suv',
  'muv',
  'coupe',
  'pickup',
  'commuter',
  'sports',
  'street',
  'cruiser',
  'adventure',
  'scooter',
]);

export const brands = pgTable(
  'brands',
  {
    id: id(),
    name: text().notNull(),
    vehicleType: vehicleType().notNull(),
    logoUrl: text(),
    version: version(),
  },
  table => [
    uniqueIndex('brands_name_unique').on(
      table.vehicleType,
      sql`lower(${table.name})`,
    ),
  ],
);

export const models = pgTable(
  'models',
  {
    id: id(),
    brandId: uuid()
      .notNull()
      .references(() => brands.id),
    name: text().notNull(),
    vehicleType: vehicleType().notNull(),
    bodyType: bodyType().notNull(),
    status: modelStatus().notNull(),
    expectedLaunch: date(),
    expectedPriceMin: integer(),
    expectedPriceMax: integer(),
    editorRating: doublePrecision(),
    editorVerdict: text(),
    pros: text().array().notNull().default([]),
    cons: text().array().notNull().default([]),
    brochureUrl: text(),
    /** Distinct viewers in the last 7 days, recounted by a job. */
    viewerCount: integer().notNull().default(0),
    version: version(),
    updatedAt: createdAt(),
  },
  table => [
    uniqueIndex('models_name_unique').on(
      table.brandId,
      sql`lower(${table.name})`,
    ),
    check(
      'models_editor_rating_range',
      sql`${table.editorRating} BETWEEN 0 AND 10`,
    ),
  ],
);

export const variants = pgTable(
  'variants',
  {
    id: id(),
    modelId: uuid()
      .notNull()
      .references(() => models.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    fuel: fuel().notNull(),
    transmission: transmission().notNull(),
    exShowroomPrice: integer().notNull(),
    engineCc: integer(),
    motorKw: doublePrecision(),
    lengthMm: integer(),
    seatCount: integer(),
    /** Kilometres per litre, or per kilogram for CNG. */
    mileageKmpl: doublePrecision(),
    rangeKm: integer(),
    /** `json` keeps the editor's group order; `jsonb` would sort the keys. */
    specs: json().$type<Specs>().notNull().default({}),
    version: version(),
  },
  table => [
    uniqueIndex('variants_name_unique').on(
      table.modelId,
      sql`lower(${table.name})`,
      table.fuel,
      table.transmission,
    ),
    check('variants_price_positive', sql`${table.exShowroomPrice} > 0`),
  ],
);

export const colours = pgTable(
  'colours',
  {
    id: id(),
    modelId: uuid()
      .notNull()
      .references(() => models.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    hex: text().notNull(),
    /** The URL of the model's photo that shows this colour. */
    photoUrl: text(),
    order: integer().notNull(),
  },
  table => [index().on(table.modelId, table.order)],
);

/** A model's photos. The first in `order` is its cover. */
export const photos = pgTable(
  'photos',
  {
    id: id(),
    modelId: uuid()
      .notNull()
      .references(() => models.id, {onDelete: 'cascade'}),
    url: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    credit: text(),
    order: integer().notNull(),
  },
  table => [index().on(table.modelId, table.order)],
);

export const modelViews = pgTable(
  'model_views',
  {
    modelId: uuid()
      .notNull()
      .references(() => models.id, {onDelete: 'cascade'}),
    viewerHash: text().notNull(),
    lastViewedOn: date().notNull(),
  },
  table => [primaryKey({columns: [table.modelId, table.viewerHash]})],
);

/** One row. Triggers set it when a transaction changes the catalogue or a review. */
export const catalogueRevision = pgTable('catalogue_revision', {
  transactionId: bigint({mode: 'number'}).notNull(),
});
