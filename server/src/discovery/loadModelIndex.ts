import {eq, sql} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {brands, models} from '../db/schema/catalogue.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {createModelIndex, type ModelIndex} from './createModelIndex.js';

const getCache = memoizeByContext(() => ({
  revision: '',
  index: createModelIndex([]),
}));

/** Rebuilds the index only after a model or brand has changed, in any process. */
export async function loadModelIndex(context: AppContext): Promise<ModelIndex> {
  const {db} = context;
  const cache = getCache(context);
  const {revision} = getOnlyRow(
    await db
      .select({
        revision: sql<string>`concat_ws(' ', count(*), sum(${models.version}), max(${models.updatedAt}),
          (SELECT sum(${brands.version}) FROM ${brands}))`,
      })
      .from(models),
  );
  if (revision !== cache.revision) {
    const {id, name, bodyType} = models;
    const rows = await db
      .select({id, name, bodyType, brandName: brands.name})
      .from(models)
      .innerJoin(brands, eq(brands.id, models.brandId));
    cache.index = createModelIndex(rows);
    cache.revision = revision;
  }
  return cache.index;
}
