import {desc, lte, sql, type Placeholder, type SQL} from 'drizzle-orm';
import {articles} from '../db/schema/articles.js';

/** The fields of an `ArticleSummary`, for a query that has `matchPublishedArticles`. */
export const articleSummaryFields = {
  id: articles.id,
  kind: articles.kind,
  title: articles.title,
  heroUrl: articles.heroUrl,
  readingMinutes: articles.readingMinutes,
  publishedAt: sql`${articles.publishedAt}`.mapWith((text: string) =>
    new Date(text).toISOString(),
  ),
};

export const NEWEST_ARTICLES_FIRST = [
  desc(articles.publishedAt),
  desc(articles.id),
];

/** Excludes drafts, whose `publishedAt` is null, and scheduled articles. */
export function matchPublishedArticles(now: Date | Placeholder): SQL {
  return lte(articles.publishedAt, now);
}
