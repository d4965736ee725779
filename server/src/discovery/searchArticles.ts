import {and, arrayOverlaps, or} from 'drizzle-orm';
import {
  articleSummaryFields,
  matchPublishedArticles,
} from '../articles/articleQueries.js';
import type {ArticleSummary} from '../articles/articleSchemas.js';
import type {AppContext} from '../context.js';
import {articles} from '../db/schema/articles.js';
import {
  matchWords,
  sortMatchesByNewest,
  toSearchVector,
} from '../db/textSearch.js';

const MAX_ARTICLE_COUNT = 6;

/** The newest articles that are about one of `modelIds` or have `words` in their title. */
export function searchArticles(
  {db, clock}: AppContext,
  modelIds: string[],
  words: string[],
): Promise<ArticleSummary[]> {
  return db
    .select(articleSummaryFields)
    .from(articles)
    .where(
      and(
        matchPublishedArticles(clock.now()),
        or(
          matchWords(toSearchVector(articles.title), words),
          modelIds.length > 0
            ? arrayOverlaps(articles.modelIds, modelIds)
            : undefined,
        ),
      ),
    )
    .orderBy(sortMatchesByNewest(articles.publishedAt))
    .limit(MAX_ARTICLE_COUNT);
}
