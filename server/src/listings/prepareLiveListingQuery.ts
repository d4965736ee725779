import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import {loadCatalogueNames} from '../catalogue/loadCatalogueNames.js';
import type {AppContext} from '../context.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {catalogueRevision} from '../db/schema/catalogue.js';
import {listings} from '../db/schema/listings.js';
import {listingCardFields, toListingSummary} from './listingQueries.js';
import type {ListingSummary} from './listingSchemas.js';

const rowFields = {
  ...listingCardFields,
  brandId: listings.brandId,
  customBrandName: listings.customBrandName,
  customModelName: listings.customModelName,
};

type DateKey = 'postedAt' | 'expiresAt';

/** In JSON a date is text. A live listing has both. */
type JsonRow = Omit<SelectResultFields<typeof rowFields>, DateKey> &
  Record<DateKey, string>;

interface QueryClauses {
  /** Must match only live listings. It can use the placeholder `now`. */
  condition: SQL | undefined;
  ordering: SQL[];
  limit: number | Placeholder;
}

/** Takes the values of the placeholders, apart from `now`. */
export type LiveListingQuery = (
  parameters: Record<string, unknown>,
) => Promise<ListingSummary[]>;

/**
 * For the busiest lists. The rows arrive as one JSON value, which Node decodes faster
 * than 400 fields, and the names come from memory, which spares PostgreSQL 40 lookups.
 */
export function prepareLiveListingQuery(
  context: AppContext,
  statementName: string,
  {condition, ordering, limit}: QueryClauses,
): LiveListingQuery {
  const {db, clock} = context;
  const aliasedFields = Object.entries(rowFields).map(
    ([key, field]) => [key, sql`${field}`.as(key)] as const,
  );
  const page = db
    .select(Object.fromEntries(aliasedFields))
    .from(listings)
    .where(condition)
    .orderBy(...ordering)
    .limit(limit);
  const statement = db
    .select({
      revision: catalogueRevision.transactionId,
      rows: sql<
        JsonRow[]
      >`(SELECT coalesce(json_agg(page), '[]') FROM ${page} AS page)`,
    })
    .from(catalogueRevision)
    .prepare(statementName);

  return async parameters => {
    const now = clock.now();
    const {revision, rows} = getOnlyRow(
      await statement.execute({...parameters, now}),
    );
    const namesById = await loadCatalogueNames(context, revision);
    return rows.map(row =>
      toListingSummary(
        Object.assign(row, {
          brandName: row.customBrandName ?? namesById.get(row.brandId) ?? '',
          modelName: row.customModelName ?? namesById.get(row.modelId) ?? '',
          postedAt: new Date(row.postedAt),
          expiresAt: new Date(row.expiresAt),
        }),
        now,
      ),
    );
  };
}
