import {eq} from 'drizzle-orm';
import {addDays} from '../../src/calendar.js';
import {getOnlyRow} from '../../src/db/getOnlyRow.js';
import {enquiries, messages} from '../../src/db/schema/enquiries.js';
import {listings} from '../../src/db/schema/listings.js';
import {reports} from '../../src/db/schema/reports.js';
import {reviews} from '../../src/db/schema/reviews.js';
import {
  formatListingTitle,
  listingSummaryFields,
} from '../../src/listings/listingQueries.js';
import {getMessageId} from './insertEnquiries.js';
import type {SampleUsers} from './insertUsers.js';
import {getListingId} from './listings/readNamedListings.js';
import type {SampleContext} from './SampleContext.js';

/** One open report for each type of target. */
export async function insertReports(
  {tx, now}: SampleContext,
  users: SampleUsers,
): Promise<void> {
  const listing = getOnlyRow(
    await tx
      .select({
        ...listingSummaryFields,
        sellerId: listings.sellerId,
        description: listings.description,
      })
      .from(listings)
      .where(eq(listings.id, getListingId('underpriced-brezza'))),
  );
  const messageTargets = await tx
    .select({
      targetId: messages.id,
      authorId: enquiries.buyerId,
      targetText: messages.message,
    })
    .from(messages)
    .innerJoin(enquiries, eq(enquiries.id, messages.enquiryId))
    .where(eq(messages.id, getMessageId('loan-spam', 0)));
  const reviewTargets = await tx
    .select({
      targetId: reviews.id,
      authorId: reviews.userId,
      targetText: reviews.text,
    })
    .from(reviews)
    .orderBy(reviews.stars, reviews.id)
    .limit(1);

  await tx.insert(reports).values([
    {
      targetId: listing.id,
      authorId: listing.sellerId,
      targetText: `${formatListingTitle(listing)}\n${listing.description}`,
      targetType: 'listing',
      reporterId: users.getUser('Ananya Iyer').id,
      reason: 'fraud',
      comment: 'The seller wants money before showing the car.',
      createdAt: addDays(now, -0.3),
    },
    {
      ...getOnlyRow(messageTargets),
      targetType: 'message',
      reporterId: users.getUser('Priya Nair').id,
      reason: 'spam',
      createdAt: addDays(now, -1),
    },
    {
      ...getOnlyRow(reviewTargets),
      targetType: 'review',
      reporterId: users.getUser('dealer').id,
      reason: 'incorrect',
      comment: 'This is about one workshop, not about the vehicle.',
      createdAt: addDays(now, -0.8),
    },
  ]);
}
