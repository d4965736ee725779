import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {lockAccount} from '../accounts/lockAccount.js';
import {DAY_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {runTransaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {ApiError} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {idSchema} from '../http/fieldSchemas.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {runWithinLimits} from '../http/runWithinLimits.js';
import {lockOwnUploads} from '../uploads/lockOwnUploads.js';
import {assertValidContent} from './assertValidContent.js';
import {
  hasListingContent,
  toListingContent,
  type ListingContent,
} from './listingContent.js';
import {listingContentSchema, listingDetailSchema} from './listingSchemas.js';
import {loadListingDetail} from './loadListingDetail.js';

type NewListing = ListingContent & {id: string; sellerId: string};

const dailyListingLimit = defineRateLimit({
  name: 'daily-listings',
  maxCount: 50,
  windowMs: DAY_MS,
});

export const createListing = defineRoute({
  operationId: 'createListing',
  summary:
    'Submits a listing for moderation; a repeat returns the same listing',
  method: 'post',
  path: '/listings',
  access: 'user',
  body: z
    .object({id: idSchema, ...listingContentSchema.shape})
    .meta({id: 'CreateListingRequest'}),
  response: listingDetailSchema,
  status: 201,
  async handler({context, user, body}) {
    const content = toListingContent(body);
    const hasId = eq(listings.id, body.id);
    if ((await context.db.$count(listings, hasId)) === 0) {
      await runWithinLimits(
        context,
        [{limit: dailyListingLimit, key: user.id}],
        () =>
          insertListing(context, {...content, id: body.id, sellerId: user.id}),
      );
    }
    // The stored row can come from an earlier or a concurrent request.
    const [stored] = await context.db.select().from(listings).where(hasId);
    if (stored?.sellerId !== user.id || !hasListingContent(stored, content)) {
      throw new ApiError(
        'ID_CONFLICT',
        `Listing ${body.id} exists with other content`,
      );
    }
    return loadListingDetail(context, body.id, user);
  },
});

function insertListing(
  context: AppContext,
  listing: NewListing,
): Promise<void> {
  const now = context.clock.now();
  return runTransaction(context.db, async tx => {
    await lockAccount(tx, listing.sellerId);
    await assertValidContent(tx, listing, now);
    await lockOwnUploads(tx, listing.sellerId, listing.photoUrls);
    await tx
      .insert(listings)
      .values({...listing, createdAt: now, submittedAt: now})
      .onConflictDoNothing();
  });
}
