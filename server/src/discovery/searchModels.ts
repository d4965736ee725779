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
  const {modelsById, index} = await loadSearchableModels(
    context,
    await loadCatalogueRevision(context),
  );
  const text = words.join(' ');
  const scoreName = ({name}: ModelSummary): number =>
    text.endsWith(name.toLowerCase()) ? 1 : 0;
  return {
    models: matchModels(index, words)
      .flatMap(id => modelsById.get(id) ?? [])
      .sort(
        (first, second) =>
          scoreName(second.model) - scoreName(first.model) ||
          first.rank - second.rank,
      )
      .slice(0, MAX_MODEL_COUNT)
      .map(({model}) => model),
    nonBrandWords: words.filter(word => !index.brandWords.has(word)),
  };
}

const loadSearchableModels = memoizeByRevision(async ({db}) => {
  const rankedModels = await selectModelSummaries(db).orderBy(
    desc(eq(models.status, 'launched')),
    desc(modelPopularityKey),
    models.id,
  );
  return {
    modelsById: new Map(
      rankedModels.map((model, rank) => [model.id, {model, rank}]),
    ),
    index: createModelIndex(rankedModels),
  };
});
