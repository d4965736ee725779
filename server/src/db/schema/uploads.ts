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
    createdAt: createdAt(),
  },
  table => [index().on(table.uploaderId)],
);
