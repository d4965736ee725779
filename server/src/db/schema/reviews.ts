import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAt, id} from '../columns.js';
import {users} from './accounts.js';
import {models} from './catalogue.js';

export const reviews = pgTable(
  'reviews',
  {
    id: id(),
    modelId: uuid()
      .notNull()
      .references(() => models.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    stars: integer().notNull(),
    text: text().notNull(),
    createdAt: createdAt(),
  },
  table => [
    uniqueIndex('reviews_author_unique').on(table.userId, table.modelId),
    index().on(table.modelId, table.createdAt, table.id),
    check('reviews_stars_range', sql`${table.stars} BETWEEN 1 AND 5`),
  ],
);
