import {and, eq, lt, sql} from 'drizzle-orm';
import type {z} from 'zod';
import type {AppContext} from '../context.js';
import {articles} from '../db/schema/articles.js';
import {defineRoute} from '../http/defineRoute.js';
import {
  createPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
  type Page,
} from '../http/pagination.js';
import {
  articleSummaryFields,
  matchPublishedArticles,
  NEWEST_ARTICLES_FIRST,
} from './articleQueries.js';
import {
  articleKindSchema,
  articleSummarySchema,
  type ArticleSummary,
} from './articleSchemas.js';

const querySchema = pageQuerySchema.extend({
  kind: articleKindSchema.optional(),
});

export const listArticles = defineRoute({
  operationId: 'listArticles',
  summary: 'Published articles, newest first',
  method: 'get',
  path: '/articles',
  access: 'public',
  query: querySchema,
  response: createPageSchema(articleSummarySchema),
  handler: ({context, query, request}) =>
    context.responseCache.getOrLoad(request.originalUrl, () =>
      loadArticlePage(context, query),
    ),
});

async function loadArticlePage(
  {db, clock}: AppContext,
  query: z.infer<typeof querySchema>,
): Promise<Page<ArticleSummary>> {
  const cursor = decodeCursor(query.cursor);
  const rows = await db
    .select(articleSummaryFields)
    .from(articles)
    .where(
      and(
        matchPublishedArticles(clock.now()),
        query.kind && eq(articles.kind, query.kind),
        cursor &&
          lt(
            sql`(${articles.publishedAt}, ${articles.id})`,
            sql`(${new Date(cursor.sortKey)}, ${cursor.id})`,
          ),
      ),
    )
    .orderBy(...NEWEST_ARTICLES_FIRST)
    .limit(query.limit + 1);
  return createPage(
    rows,
    query.limit,
    article => article,
    article => ({sortKey: Date.parse(article.publishedAt), id: article.id}),
  );
}
