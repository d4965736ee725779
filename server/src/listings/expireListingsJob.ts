import {and, eq, inArray, lte} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {runTransaction, type Transaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {defineJob} from '../jobs/defineJob.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {notifySellerJob} from './notifySellerJob.js';

const BATCH_SIZE = 200;

export const expireListingsJob = defineJob({
  name: 'expire-listings',
  cron: '* * * * *',
  async handler(context) {
    let expiredCount: number;
    do {
      expiredCount = await runTransaction(context.db, tx =>
        expireBatch(context, tx),
      );
    } while (expiredCount === BATCH_SIZE);
  },
});

async function expireBatch(
  context: AppContext,
  tx: Transaction,
): Promise<number> {
  const overdueListings = await tx
    .select({id: listings.id})
    .from(listings)
    .where(
      and(
        eq(listings.status, 'live'),
        lte(listings.expiresAt, context.clock.now()),
      ),
    )
    .limit(BATCH_SIZE)
    .for('no key update', {skipLocked: true});
  const listingIds = overdueListings.map(listing => listing.id);
  await tx
    .update(listings)
    .set({status: 'expired'})
    .where(inArray(listings.id, listingIds));
  for (const listingId of listingIds) {
    await enqueueJob(context, tx, notifySellerJob, {
      listingId,
      status: 'expired',
    });
  }
  return listingIds.length;
}
