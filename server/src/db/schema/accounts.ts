import {index, integer, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAt, id, instant} from '../columns.js';
import {cities} from './cities.js';

export const userRole = pgEnum('user_role', ['user', 'editor']);

export const users = pgTable(
  'users',
  {
    id: id(),
    phone: text().notNull().unique(),
    /** Empty until the user chooses one. */
    displayName: text().notNull().default(''),
    city: text().references(() => cities.id),
    role: userRole().notNull().default('user'),
    suspendedAt: instant(),
    createdAt: createdAt(),
  },
  table => [index().on(table.createdAt)],
);

/** The suspension of a deleted account, which passes to its number's next account. */
export const retainedSuspensions = pgTable('retained_suspensions', {
  phoneHash: text().primaryKey(),
  suspendedAt: instant().notNull(),
  expiresAt: instant().notNull(),
});

/** A phone's latest sign-in code. The row outlives the code to keep the daily count. */
export const otpCodes = pgTable('otp_codes', {
  phone: text().primaryKey(),
  /** Null once the code is used, or if it could not be sent. */
  codeHash: text(),
  attemptCount: integer().notNull().default(0),
  dailyFailureCount: integer().notNull().default(0),
  dailyFailuresResetAt: instant(),
  createdAt: createdAt(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    refreshTokenHash: text().notNull().unique(),
    /** Accepted until its successor is used, since a response can be lost. */
    previousRefreshTokenHash: text().unique(),
    createdAt: createdAt(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);
