import type {AppContext} from '../context.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {catalogueRevision} from '../db/schema/catalogue.js';
import {memoizeByContext} from '../memoizeByContext.js';

const getStatement = memoizeByContext(({db}) =>
  db.select().from(catalogueRevision).prepare('select_catalogue_revision'),
);

/** Changes with each edit of a brand, a model, a part of a model or a review. */
export async function loadCatalogueRevision(
  context: AppContext,
): Promise<number> {
  return getOnlyRow(await getStatement(context).execute()).transactionId;
}
