import type {AppContext} from '../context.js';
import type {Transaction} from '../db/database.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import type {ListingRow} from '../listings/listingLifecycle.js';
import {refreshPriceEstimatesJob} from './refreshPriceEstimatesJob.js';

/** For a listing that became live or changed model. A typed model has no comparables. */
export async function enqueuePriceRefresh(
  context: AppContext,
  tx: Transaction,
  {modelId}: Pick<ListingRow, 'modelId'>,
): Promise<void> {
  if (modelId) {
    await enqueueJob(context, tx, refreshPriceEstimatesJob, {
      modelId,
      scope: 'newest',
    });
  }
}
