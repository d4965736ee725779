import {desc, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {articleSummarySchema} from '../articles/articleSchemas.js';
import {
  modelSummarySchema,
  type ModelSummary,
} from '../catalogue/catalogueSchemas.js';
import {
  modelPopularityKey,
  selectModelSummaries,
} from '../catalogue/modelQueries.js';
import type {AppContext} from '../context.js';
import {models} from '../db/schema/catalogue.js';
import {defineRoute} from '../http/defineRoute.js';
import {cityIdSchema, createTextSchema} from '../http/fieldSchemas.js';
import {listingSummarySchema} from '../listings/listingSchemas.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {loadModelIndex} from './loadModelIndex.js';
import {matchModels} from './matchModels.js';
import {parseSearchText} from './parseSearchText.js';
import {searchArticles} from './searchArticles.js';
import {searchListings} from './searchListings.js';

const MAX_MODEL_COUNT = 10;

const querySchema = z.object({
  q: createTextSchema(2, 100),
  city: cityIdSchema.optional().describe('Listings in this city come first'),
});

const searchResultsSchema = z
  .object({
    models: z.array(modelSummarySchema),
    listings: z.array(listingSummarySchema),
    articles: z.array(articleSummarySchema),
  })
  .meta({id: 'SearchResults'});

export const searchContent = defineRoute({
  operationId: 'searchContent',
  summary: 'Models, live listings and articles; tolerates misspelled names',
  method: 'get',
  path: '/search',
  access: 'public',
  query: querySchema,
  response: searchResultsSchema,
  handler: ({context, query, request}) =>
    context.responseCache.getOrLoad(request.originalUrl, () =>
      loadSearchResults(context, query),
    ),
});

async function loadSearchResults(
  context: AppContext,
  {q, city}: z.infer<typeof querySchema>,
): Promise<z.infer<typeof searchResultsSchema>> {
  const {words, year} = parseSearchText(q);
  const index = await loadModelIndex(context);
  const matchedIds = matchModels(index, words);
  const ranking = rankModels(context, matchedIds, words);
  // The other searches wait for the ranking only if it leaves some models out.
  const modelIds =
    matchedIds.length > MAX_MODEL_COUNT
      ? (await ranking).map(model => model.id)
      : matchedIds;
  // A listing with a typed model name can still have a brand from the catalogue.
  const customNameWords = words.filter(word => !index.brandWords.has(word));
  const [matchedModels, listings, articles] = await Promise.all([
    ranking,
    searchListings(context, {modelIds, customNameWords, year, city}),
    searchArticles(context, modelIds, words),
  ]);
  return {models: matchedModels, listings, articles};
}

const getRankingStatement = memoizeByContext(({db}) =>
  selectModelSummaries(db)
    .where(sql`${models.id} = ANY (${sql.placeholder('ids')}::uuid[])`)
    .orderBy(
      desc(
        sql`right(${sql.placeholder('text')}, length(${models.name})) = lower(${models.name})`,
      ),
      desc(eq(models.status, 'launched')),
      desc(modelPopularityKey),
      models.id,
    )
    .limit(MAX_MODEL_COUNT)
    .prepare('rank_matched_models'),
);

/** A model whose whole name was typed comes first: Thar before Thar Roxx. */
async function rankModels(
  context: AppContext,
  ids: string[],
  words: string[],
): Promise<ModelSummary[]> {
  return ids.length === 0
    ? []
    : getRankingStatement(context).execute({ids, text: words.join(' ')});
}
