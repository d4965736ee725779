import {sql} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import {memoizeByRevision} from '../catalogue/memoizeByRevision.js';
import type {AppContext} from '../context.js';
import {brands, catalogueRevision, models} from '../db/schema/catalogue.js';
import {listings} from '../db/schema/listings.js';
import {listingCardFields, toListingSummary} from './listingQueries.js';
import type {ListingSummary} from './listingSchemas.js';

/**
 * For the busiest lists. Looking up the brand and model names takes a third of
 * PostgreSQL's time, so `loadListingSummaries` takes them from memory instead.
 */
export const unnamedListingFields = {
  ...listingCardFields,
  brandId: listings.brandId,
  customBrandName: listings.customBrandName,
  customModelName: listings.customModelName,
  revision:
    sql`(SELECT ${catalogueRevision.transactionId} FROM ${catalogueRevision})`.mapWith(
      Number,
    ),
};

export type UnnamedListingRow = SelectResultFields<typeof unnamedListingFields>;

export async function loadListingSummaries(
  context: AppContext,
  rows: UnnamedListingRow[],
  now: Date,
): Promise<ListingSummary[]> {
  if (!rows[0]) {
    return [];
  }
  const namesById = await loadCatalogueNames(context, rows[0].revision);
  return rows.map(row =>
    toListingSummary(
      Object.assign(row, {
        brandName: row.customBrandName ?? namesById.get(row.brandId) ?? '',
        modelName: row.customModelName ?? namesById.get(row.modelId) ?? '',
      }),
      now,
    ),
  );
}

const loadCatalogueNames = memoizeByRevision(async ({db}) => {
  const rows = await db
    .select({id: brands.id, name: brands.name})
    .from(brands)
    .unionAll(db.select({id: models.id, name: models.name}).from(models));
  return new Map<string | null, string>(rows.map(row => [row.id, row.name]));
});
