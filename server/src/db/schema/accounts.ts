import {index, integer, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAt, id, instant} from '../columns.js';
import {cities} from './cities.js';

export const userRole = pgEnum('user_role', ['user', 'editor']);

export const users = pgTable('users', {
  id: id(),
  phone: text().notNull().unique(),
  /** Empty until the user chooses one. */
  displayName: text().notNull().default(''),
  city: text().references(() => cities.id),
  role: userRole().notNull().default('user'),
  suspendedAt: instant(),
  createdAt: createdAt(),
});

export const otpCodes = pgTable('otp_codes', {
  phone: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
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
    createdAt: createdAt(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);
