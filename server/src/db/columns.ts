import {integer, timestamp, uuid} from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through `Date`. */
export const instant = () => timestamp({withTimezone: true, precision: 3});

export const id = () => uuid().primaryKey().defaultRandom();

export const createdAt = () => instant().notNull().defaultNow();

/** Incremented by each edit; a write names the version that its author saw. */
export const version = () => integer().notNull().default(1);
