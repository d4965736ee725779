import {desc, eq} from 'drizzle-orm';
import type {ModelSummary} from '../catalogue/catalogueSchemas.js';
import {loadCatalogueRevision} from '../catalogue/loadCatalogueRevision.js';
import {memoizeByRevision} from '../catalogue/memoizeByRevision.js';
import {
  modelPopularityKey,
  selectModelSummaries,
} from '../catalogue/modelQueries.js';
import type {AppContext} from '../context.js';
import {models} from '../db/schema/catalogue.js';
import {createModelIndex} from './createModelIndex.js';
import {matchModels} from './matchModels.js';

const MAX_MODEL_COUNT = 10;

export interface ModelSearchResult {
  models: ModelSummary[];
  /** The words that name no brand of the catalogue. */
  nonBrandWords: string[];
}

/** A model whose whole name was typed comes first: Thar before Thar Roxx. */
export async function searchModels(
  context: AppContext,
  words: string[],
): Promise<ModelSearchResult> {
  const {rankedModels, index} = await loadSearchableModels(
    context,
    await loadCatalogueRevision(context),
  );
  const matchedIds = new Set(matchModels(index, words));
  const text = words.join(' ');
  const scoreName = ({name}: ModelSummary): number =>
    text.endsWith(name.toLowerCase()) ? 1 : 0;
  return {
    models: rankedModels
      .filter(model => matchedIds.has(model.id))
      .sort((first, second) => scoreName(second) - scoreName(first))
      .slice(0, MAX_MODEL_COUNT),
    nonBrandWords: words.filter(word => !index.brandWords.has(word)),
  };
}

const loadSearchableModels = memoizeByRevision(async ({db}) => {
  const rankedModels = await selectModelSummaries(db).orderBy(
    desc(eq(models.status, 'launched')),
    desc(modelPopularityKey),
    models.id,
  );
  return {rankedModels, index: createModelIndex(rankedModels)};
});
