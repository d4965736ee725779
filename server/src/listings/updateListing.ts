import {eq} from 'drizzle-orm';
import {lockAccount} from '../accounts/lockAccount.js';
import {DAY_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {runTransaction, type Transaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {deleteUnusedPhotosJob} from '../uploads/deleteUnusedPhotosJob.js';
import {lockOwnUploads} from '../uploads/lockOwnUploads.js';
import {assertValidContent} from './assertValidContent.js';
import {
  applyListingChanges,
  hasListingContent,
  type ListingContent,
} from './listingContent.js';
import {assertListingStatus, type ListingRow} from './listingLifecycle.js';
import {listingContentSchema, listingDetailSchema} from './listingSchemas.js';
import {loadListingDetail} from './loadListingDetail.js';
import {lockOwnListing} from './lockListing.js';

const dailyEditLimit = defineRateLimit({
  name: 'daily-listing-edits',
  maxCount: 200,
  windowMs: DAY_MS,
});

export const updateListing = defineRoute({
  operationId: 'updateListing',
  summary: 'Edits a listing; any change returns it to moderation',
  method: 'patch',
  path: '/listings/{id}',
  access: 'user',
  params: idParamsSchema,
  body: listingContentSchema.partial().meta({id: 'UpdateListingRequest'}),
  response: listingDetailSchema,
  async handler({context, user, params, body}) {
    await dailyEditLimit.consume(context, user.id);
    await runTransaction(context.db, async tx => {
      await lockAccount(tx, user.id);
      const listing = await lockOwnListing(tx, params.id, user.id);
      assertListingStatus(
        listing,
        ['pending', 'live', 'rejected', 'expired'],
        context.clock.now(),
      );
      const content = applyListingChanges(listing, body);
      if (!hasListingContent(listing, content)) {
        await resubmitListing(context, tx, listing, content);
      }
    });
    return loadListingDetail(context, params.id, user);
  },
});

async function resubmitListing(
  context: AppContext,
  tx: Transaction,
  listing: ListingRow,
  content: ListingContent,
): Promise<void> {
  const now = context.clock.now();
  await assertValidContent(tx, content, now);
  const addedUrls = subtractUrls(content.photoUrls, listing.photoUrls);
  await lockOwnUploads(tx, listing.sellerId, addedUrls);
  await tx
    .update(listings)
    .set({
      ...content,
      status: 'pending',
      version: listing.version + 1,
      submittedAt: now,
      approvedAt: null,
      expiresAt: null,
      rejectionReason: null,
      priceEstimate: null,
      priceLabel: null,
    })
    .where(eq(listings.id, listing.id));
  const removedUrls = subtractUrls(listing.photoUrls, content.photoUrls);
  if (removedUrls.length > 0) {
    await enqueueJob(context, tx, deleteUnusedPhotosJob, {urls: removedUrls});
  }
}

function subtractUrls(urls: string[], excludedUrls: string[]): string[] {
  return urls.filter(url => !excludedUrls.includes(url));
}
