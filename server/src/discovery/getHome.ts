import {desc, eq} from 'drizzle-orm';
import {z} from 'zod';
import {
  articleSummaryFields,
  matchPublishedArticles,
  NEWEST_ARTICLES_FIRST,
} from '../articles/articleQueries.js';
import {articleSummarySchema} from '../articles/articleSchemas.js';
import {modelSummarySchema} from '../catalogue/catalogueSchemas.js';
import {
  modelPopularityKey,
  selectModelSummaries,
} from '../catalogue/modelQueries.js';
import type {AppContext} from '../context.js';
import {articles} from '../db/schema/articles.js';
import {models} from '../db/schema/catalogue.js';
import {defineRoute} from '../http/defineRoute.js';

const FEATURED_ARTICLE_COUNT = 4;
const LATEST_ARTICLE_COUNT = 5;
const TRENDING_MODEL_COUNT = 10;
const UPCOMING_MODEL_COUNT = 6;

const homeSchema = z
  .object({
    featuredArticles: z
      .array(articleSummarySchema)
      .describe('The newest articles'),
    trendingModels: z.array(modelSummarySchema),
    upcomingModels: z.array(modelSummarySchema),
    latestArticles: z
      .array(articleSummarySchema)
      .describe('The articles that follow featuredArticles'),
  })
  .meta({id: 'Home'});

export const getHome = defineRoute({
  operationId: 'getHome',
  summary: 'The content of the Home screen',
  method: 'get',
  path: '/home',
  access: 'public',
  response: homeSchema,
  handler: ({context}) =>
    context.responseCache.getOrLoad('home', () => loadHome(context)),
});

async function loadHome({
  db,
  clock,
}: AppContext): Promise<z.infer<typeof homeSchema>> {
  const [newestArticles, trendingModels, upcomingModels] = await Promise.all([
    db
      .select(articleSummaryFields)
      .from(articles)
      .where(matchPublishedArticles(clock.now()))
      .orderBy(...NEWEST_ARTICLES_FIRST)
      .limit(FEATURED_ARTICLE_COUNT + LATEST_ARTICLE_COUNT),
    selectModelSummaries(db)
      .where(eq(models.status, 'launched'))
      .orderBy(desc(modelPopularityKey), desc(models.id))
      .limit(TRENDING_MODEL_COUNT),
    selectModelSummaries(db)
      .where(eq(models.status, 'upcoming'))
      .orderBy(models.expectedLaunch, models.id)
      .limit(UPCOMING_MODEL_COUNT),
  ]);
  return {
    featuredArticles: newestArticles.slice(0, FEATURED_ARTICLE_COUNT),
    trendingModels,
    upcomingModels,
    latestArticles: newestArticles.slice(FEATURED_ARTICLE_COUNT),
  };
}
