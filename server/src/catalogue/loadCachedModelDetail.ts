import {LRUCache} from 'lru-cache';
import type {AppContext} from '../context.js';
import {JsonPayload} from '../http/JsonPayload.js';
import {memoizeByContext} from '../memoizeByContext.js';
import type {ModelDetail} from './catalogueSchemas.js';
import {loadCatalogueRevision} from './loadCatalogueRevision.js';
import {loadModelDetail} from './loadModelDetail.js';

/** Holds about 2,000 models. */
const MAX_CACHE_BYTES = 30_000_000;

const getCache = memoizeByContext(
  context =>
    new LRUCache<string, JsonPayload<ModelDetail>, {modelId: string}>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: payload => payload.body.length,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _staleValue, {context: {modelId}}) =>
        new JsonPayload(await loadModelDetail(context, modelId)),
    }),
);

/** Reuses a model's response until the catalogue changes. */
export async function loadCachedModelDetail(
  context: AppContext,
  modelId: string,
): Promise<JsonPayload<ModelDetail>> {
  const revision = await loadCatalogueRevision(context);
  return getCache(context).forceFetch(`${revision}:${modelId}`, {
    context: {modelId},
  });
}
