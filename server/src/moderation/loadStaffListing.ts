import {and, eq, ne} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {AppContext} from '../context.js';
import {listings} from '../db/schema/listings.js';
import {reports} from '../db/schema/reports.js';
import {assertFound} from '../http/ApiError.js';
import {loadListingDetail} from '../listings/loadListingDetail.js';
import {isUserSuspended} from './isUserSuspended.js';
import {loadModerationFlags} from './loadModerationFlags.js';
import {loadStaffListingSummaries} from './loadStaffListingSummaries.js';
import type {StaffListing, StaffListingSummary} from './moderationSchemas.js';

const OTHER_LISTING_COUNT = 10;

export async function loadStaffListing(
  context: AppContext,
  listingId: string,
  editor: AuthenticatedUser,
): Promise<StaffListing> {
  // `version` is read before the content. After an edit in between, it is stale and
  // approval is refused; in the other order it would approve unseen content.
  const [summary] = await loadStaffListingSummaries(context, {
    condition: eq(listings.id, listingId),
    limit: 1,
  });
  assertFound(summary, `Listing ${listingId}`);
  const detail = await loadListingDetail(context, listingId, editor);
  return {
    ...summary,
    ...detail,
    sellerHistory: await loadSellerHistory(context, summary),
    ...(await loadModerationFlags(context, detail, summary.sellerId)),
  };
}

async function loadSellerHistory(
  context: AppContext,
  {id, sellerId}: StaffListingSummary,
): Promise<StaffListing['sellerHistory']> {
  const hasSeller = eq(listings.sellerId, sellerId);
  return {
    isSuspended: await isUserSuspended(context.db, sellerId),
    listingCount: await context.db.$count(listings, hasSeller),
    reportCount: await context.db.$count(
      reports,
      and(eq(reports.authorId, sellerId), ne(reports.status, 'dismissed')),
    ),
    otherListings: await loadStaffListingSummaries(context, {
      condition: and(hasSeller, ne(listings.id, id)),
      limit: OTHER_LISTING_COUNT,
    }),
  };
}
