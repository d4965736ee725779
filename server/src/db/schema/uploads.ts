import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAt} from '../columns.js';
import {users} from './accounts.js';

/** Photos that users uploaded for their listings. */
export const uploads = pgTable(
  'uploads',
  {
    url: text().primaryKey(),
    /** Null once the account is deleted, until the files are removed. */
    uploaderId: uuid().references(() => users.id, {onDelete: 'set null'}),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Segments of a 64-bit hash; see `perceptualHash.ts`. */
    perceptualHash: integer().array().notNull().default([]),
    createdAt: createdAt(),
  },
  table => [
    index().on(table.uploaderId),
    index().using('gin', table.perceptualHash),
  ],
);
