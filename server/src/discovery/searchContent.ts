import {z} from 'zod';
import {articleSummarySchema} from '../articles/articleSchemas.js';
import {modelSummarySchema} from '../catalogue/catalogueSchemas.js';
import type {AppContext} from '../context.js';
import {defineRoute} from '../http/defineRoute.js';
import {cityIdSchema, createTextSchema} from '../http/fieldSchemas.js';
import {listingSummarySchema} from '../listings/listingSchemas.js';
import {parseSearchText} from './parseSearchText.js';
import {searchArticles} from './searchArticles.js';
import {searchListings} from './searchListings.js';
import {searchModels} from './searchModels.js';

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
  const {models, nonBrandWords} = await searchModels(context, words);
  const modelIds = models.map(model => model.id);
  const [listings, articles] = await Promise.all([
    // A listing with a typed model name can still have a brand from the catalogue.
    searchListings(context, {
      modelIds,
      customNameWords: nonBrandWords,
      year,
      city,
    }),
    searchArticles(context, modelIds, words),
  ]);
  return {models, listings, articles};
}
