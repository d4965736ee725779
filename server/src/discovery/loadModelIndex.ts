import {eq} from 'drizzle-orm';
import {loadCatalogueRevision} from '../catalogue/loadCatalogueRevision.js';
import {modelSummaryFields} from '../catalogue/modelQueries.js';
import type {AppContext} from '../context.js';
import {brands, models} from '../db/schema/catalogue.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {createModelIndex, type ModelIndex} from './createModelIndex.js';

const getCache = memoizeByContext(() => ({
  revision: -1,
  index: createModelIndex([]),
}));

/** Rebuilds the index only after the catalogue has changed, in any process. */
export async function loadModelIndex(context: AppContext): Promise<ModelIndex> {
  const {db} = context;
  const cache = getCache(context);
  const revision = await loadCatalogueRevision(context);
  if (revision !== cache.revision) {
    const {id, name, brandName, bodyType, vehicleType, fuels} =
      modelSummaryFields;
    const rows = await db
      .select({id, name, brandName, bodyType, vehicleType, fuels})
      .from(models)
      .innerJoin(brands, eq(brands.id, models.brandId));
    cache.index = createModelIndex(rows);
    cache.revision = revision;
  }
  return cache.index;
}
