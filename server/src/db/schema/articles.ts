import {index, integer, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAt, id, instant, version} from '../columns.js';
import {toSearchVector} from '../textSearch.js';

export const articleKind = pgEnum('article_kind', ['news', 'review', 'launch']);

export const articles = pgTable(
  'articles',
  {
    id: id(),
    kind: articleKind().notNull(),
    title: text().notNull(),
    /** Sanitized on write. Image sources are relative: `media/editorial/<id>.jpg`. */
    bodyHtml: text().notNull(),
    heroUrl: text().notNull(),
    /** The media URLs of the images in `bodyHtml`. */
    imageUrls: text().array().notNull().default([]),
    readingMinutes: integer().notNull(),
    modelIds: uuid().array().notNull().default([]),
    /** Null for a draft; in the future for a scheduled article. */
    publishedAt: instant(),
    version: version(),
    updatedAt: createdAt(),
  },
  table => [
    index().on(table.publishedAt, table.id),
    index().on(table.kind, table.publishedAt, table.id),
    index().using('gin', table.modelIds),
    index('articles_title_search').using('gin', toSearchVector(table.title)),
  ],
);
