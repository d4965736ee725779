import {date, index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAt} from '../columns.js';
import {users} from './accounts.js';
import {variants} from './catalogue.js';
import {dealers} from './dealers.js';

export const bookingSlot = pgEnum('booking_slot', [
  'morning',
  'afternoon',
  'evening',
]);

export const bookingStatus = pgEnum('booking_status', [
  'requested',
  'confirmed',
  'cancelled',
  'completed',
]);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    variantId: uuid()
      .notNull()
      .references(() => variants.id),
    dealerId: uuid()
      .notNull()
      .references(() => dealers.id),
    date: date().notNull(),
    slot: bookingSlot().notNull(),
    /** `name` and `phone` are erased when the customer's account is deleted. */
    name: text(),
    phone: text(),
    status: bookingStatus().notNull().default('requested'),
    createdAt: createdAt(),
  },
  table => [
    index().on(table.phone, table.date),
    index().on(table.userId),
    index().on(table.dealerId, table.date),
    index().on(table.status, table.date),
    index().on(table.createdAt),
  ],
);
