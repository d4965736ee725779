import {sql} from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {id, version} from '../columns.js';
import {cities} from './cities.js';
import {vehicleType} from './enums.js';

export const dealers = pgTable(
  'dealers',
  {
    id: id(),
    name: text().notNull(),
    brandIds: uuid().array().notNull(),
    vehicleType: vehicleType().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    addressText: text().notNull(),
    city: text()
      .notNull()
      .references(() => cities.id),
    phone: text().notNull(),
    /** Private: receives notifications and signs in to the console. */
    loginPhone: text(),
    hours: text().notNull(),
    verified: boolean().notNull().default(false),
    version: version(),
  },
  table => [
    uniqueIndex('dealers_name_unique').on(
      table.city,
      sql`lower(${table.name})`,
    ),
    index().on(table.loginPhone),
  ],
);
