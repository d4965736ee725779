import {and, eq, inArray} from 'drizzle-orm';
import {selectModelSummaries} from '../catalogue/modelQueries.js';
import type {AppContext} from '../context.js';
import {articles} from '../db/schema/articles.js';
import {models} from '../db/schema/catalogue.js';
import {assertFound} from '../http/ApiError.js';
import {
  articleSummaryFields,
  matchPublishedArticles,
} from './articleQueries.js';
import type {ArticleDetail} from './articleSchemas.js';

/** Throws a 404 for a draft or scheduled article. */
export async function loadArticleDetail(
  {db, clock, settings}: AppContext,
  id: string,
): Promise<ArticleDetail> {
  const [article] = await db
    .select({
      ...articleSummaryFields,
      bodyHtml: articles.bodyHtml,
      imageUrls: articles.imageUrls,
      modelIds: articles.modelIds,
      updatedAt: articles.updatedAt,
    })
    .from(articles)
    .where(and(eq(articles.id, id), matchPublishedArticles(clock.now())));
  assertFound(article, `Article ${id}`);
  const modelRows = await selectModelSummaries(db).where(
    inArray(models.id, article.modelIds),
  );
  return {
    ...article,
    relatedModels: article.modelIds.flatMap(modelId =>
      modelRows.filter(model => model.id === modelId),
    ),
    shareUrl: `${settings.publicUrl}/a/${id}`,
    updatedAt: article.updatedAt.toISOString(),
  };
}
