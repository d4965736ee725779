import {
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

export const insuranceZone = pgEnum('insurance_zone', ['A', 'B']);

export const cities = pgTable('cities', {
  id: text().primaryKey(),
  name: text().notNull(),
  stateCode: text().notNull(),
  stateName: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  population: integer().notNull(),
  insuranceZone: insuranceZone().notNull(),
  aliases: text().array().notNull().default([]),
});
