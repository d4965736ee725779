import {and, gt, or, sql} from 'drizzle-orm';
import {
  articleSummaryFields,
  matchPublishedArticles,
} from '../articles/articleQueries.js';
import type {ArticleSummary} from '../articles/articleSchemas.js';
import {addDays} from '../calendar.js';
import type {AppContext} from '../context.js';
import {matchOptional} from '../db/matchOptional.js';
import {articles} from '../db/schema/articles.js';
import {
  matchTextQuery,
  sortMatchesByNewest,
  toSearchVector,
  toTextQuery,
} from '../db/textSearch.js';
import {memoizeByContext} from '../memoizeByContext.js';

const MAX_ARTICLE_COUNT = 6;
const RECENT_DAY_COUNT = 180;

const getStatement = memoizeByContext(({db}) =>
  db
    .select(articleSummaryFields)
    .from(articles)
    .where(
      and(
        matchPublishedArticles(sql.placeholder('now')),
        matchOptional(articles.publishedAt, gt, 'since'),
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
export async function searchArticles(
  context: AppContext,
  modelIds: string[],
  words: string[],
): Promise<ArticleSummary[]> {
  const now = context.clock.now();
  const textQuery = toTextQuery(words);
  const findArticles = (since?: Date): Promise<ArticleSummary[]> =>
    getStatement(context).execute({now, since, textQuery, modelIds});
  // A common word fills the result from recent articles, without sorting all matches.
  const recentArticles = await findArticles(addDays(now, -RECENT_DAY_COUNT));
  return recentArticles.length === MAX_ARTICLE_COUNT
    ? recentArticles
    : findArticles();
}
