import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAt, id} from '../columns.js';
import {users} from './accounts.js';
import {dealers} from './dealers.js';
import {listings} from './listings.js';

/** The `seller` is the listing's owner, or the dealer. */
export const enquirySide = pgEnum('enquiry_side', ['buyer', 'seller']);

export const enquiries = pgTable(
  'enquiries',
  {
    id: id(),
    buyerId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    listingId: uuid().references(() => listings.id, {onDelete: 'cascade'}),
    dealerId: uuid().references(() => dealers.id, {onDelete: 'cascade'}),
    /** The `sequence` of the last message that each side has read. */
    buyerReadSequence: bigint({mode: 'number'}).notNull().default(0),
    sellerReadSequence: bigint({mode: 'number'}).notNull().default(0),
    isBlockedByBuyer: boolean().notNull().default(false),
    isBlockedBySeller: boolean().notNull().default(false),
    createdAt: createdAt(),
    lastMessageAt: createdAt(),
  },
  table => [
    uniqueIndex().on(table.listingId, table.buyerId),
    uniqueIndex().on(table.dealerId, table.buyerId),
    index().on(table.buyerId, table.lastMessageAt),
    check(
      'enquiries_one_subject',
      sql`num_nonnulls(${table.listingId}, ${table.dealerId}) = 1`,
    ),
  ],
);

export const messages = pgTable(
  'messages',
  {
    /** Made by the client, which makes sending idempotent. */
    id: uuid().primaryKey(),
    sequence: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
    enquiryId: uuid()
      .notNull()
      .references(() => enquiries.id, {onDelete: 'cascade'}),
    senderSide: enquirySide().notNull(),
    message: text().notNull(),
    /** Set by a moderator, which also empties `message`. */
    isRemoved: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  table => [index().on(table.enquiryId, table.sequence)],
);
