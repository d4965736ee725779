import {and, or, sql} from 'drizzle-orm';
import {
  articleSummaryFields,
  matchPublishedArticles,
} from '../articles/articleQueries.js';
import type {ArticleSummary} from '../articles/articleSchemas.js';
import type {AppContext} from '../context.js';
import {articles} from '../db/schema/articles.js';
import {
  matchTextQuery,
  sortMatchesByNewest,
  toSearchVector,
  toTextQuery,
} from '../db/textSearch.js';
import {memoizeByContext} from '../memoizeByContext.js';

const MAX_ARTICLE_COUNT = 6;

const getStatement = memoizeByContext(({db}) =>
  db
    .select(articleSummaryFields)
    .from(articles)
    .where(
      and(
        matchPublishedArticles(sql.placeholder('now')),
        or(
          matchTextQuery(toSearchVector(articles.title), 'textQuery'),
          sql`${articles.modelIds} && ${sql.placeholder('modelIds')}::uuid[]`,
        ),
      ),
    )
    .orderBy(sortMatchesByNewest(articles.publishedAt))
    .limit(MAX_ARTICLE_COUNT)
    .prepare('search_articles'),
);

/** The newest articles that are about one of `modelIds` or have `words` in their title. */
export function searchArticles(
  context: AppContext,
  modelIds: string[],
  words: string[],
): Promise<ArticleSummary[]> {
  return getStatement(context).execute({
    now: context.clock.now(),
    textQuery: toTextQuery(words),
    modelIds,
  });
}
