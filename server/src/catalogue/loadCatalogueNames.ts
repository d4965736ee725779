import {brands, models} from '../db/schema/catalogue.js';
import {memoizeByRevision} from './memoizeByRevision.js';

/** The name of each brand and model, by its id. */
export const loadCatalogueNames = memoizeByRevision(async ({db}) => {
  const rows = await db
    .select({id: brands.id, name: brands.name})
    .from(brands)
    .unionAll(db.select({id: models.id, name: models.name}).from(models));
  return new Map<string | null, string>(rows.map(row => [row.id, row.name]));
});
