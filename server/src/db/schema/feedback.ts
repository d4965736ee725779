import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAt, id} from '../columns.js';
import {users} from './accounts.js';

export const feedback = pgTable(
  'feedback',
  {
    id: id(),
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    text: text().notNull(),
    appVersion: text().notNull(),
    isHandled: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  table => [index().on(table.userId)],
);
