import type {AppContext} from '../context.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {catalogueRevision} from '../db/schema/catalogue.js';

/**
 * Changes with each edit of a brand, a model, a part of a model or a review. It is read
 * at most once a second, so an edit in another process is visible after that time.
 */
export function loadCatalogueRevision({
  db,
  responseCache,
}: AppContext): Promise<number> {
  return responseCache.getOrLoadData(
    'catalogue-revision',
    async () =>
      getOnlyRow(await db.select().from(catalogueRevision)).transactionId,
  );
}
