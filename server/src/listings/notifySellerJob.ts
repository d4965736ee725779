import {and, eq} from 'drizzle-orm';
import {users} from '../db/schema/accounts.js';
import {listings} from '../db/schema/listings.js';
import {defineJob} from '../jobs/defineJob.js';
import {sendNotification} from '../sms/sendNotification.js';
import {formatListingTitle, listingSummaryFields} from './listingQueries.js';

const TEMPLATE_NAMES = {
  live: 'listingApproved',
  rejected: 'listingRejected',
  expired: 'listingExpired',
} as const;

/** Sends nothing if the listing has left `status` by the time the job runs. */
export const notifySellerJob = defineJob<{
  listingId: string;
  status: keyof typeof TEMPLATE_NAMES;
}>({
  name: 'notify-listing-seller',
  async handler(context, {listingId, status}) {
    const [listing] = await context.db
      .select({...listingSummaryFields, sellerPhone: users.phone})
      .from(listings)
      .innerJoin(users, eq(users.id, listings.sellerId))
      .where(and(eq(listings.id, listingId), eq(listings.status, status)));
    if (listing) {
      await sendNotification(
        context,
        listing.sellerPhone,
        TEMPLATE_NAMES[status],
        {listingTitle: formatListingTitle(listing)},
      );
    }
  },
});
