import {and, eq} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {Database} from '../db/database.js';
import {enquiries, messages} from '../db/schema/enquiries.js';
import {listings} from '../db/schema/listings.js';
import {reviews} from '../db/schema/reviews.js';
import {getSide, matchParticipant} from '../enquiries/enquiryAccess.js';
import {
  formatListingTitle,
  isListingPublic,
  listingSummaryFields,
} from '../listings/listingQueries.js';

interface ReportTarget {
  /** Null for a dealer's message. */
  authorId: string | null;
  isOwn: boolean;
  text: string;
}

/** Each resolves to undefined for a target that is missing or hidden from the reporter. */
export const TARGET_FINDERS = {
  listing: findListing,
  review: findReview,
  message: findMessage,
};

async function findListing(
  db: Database,
  reporter: AuthenticatedUser,
  id: string,
): Promise<ReportTarget | undefined> {
  const [listing] = await db
    .select({
      ...listingSummaryFields,
      sellerId: listings.sellerId,
      description: listings.description,
    })
    .from(listings)
    .where(and(eq(listings.id, id), isListingPublic));
  return (
    listing && {
      authorId: listing.sellerId,
      isOwn: listing.sellerId === reporter.id,
      text: `${formatListingTitle(listing)}\n${listing.description}`.trim(),
    }
  );
}

async function findReview(
  db: Database,
  reporter: AuthenticatedUser,
  id: string,
): Promise<ReportTarget | undefined> {
  const [review] = await db.select().from(reviews).where(eq(reviews.id, id));
  return (
    review && {
      authorId: review.userId,
      isOwn: review.userId === reporter.id,
      text: review.text,
    }
  );
}

async function findMessage(
  db: Database,
  reporter: AuthenticatedUser,
  id: string,
): Promise<ReportTarget | undefined> {
  const [row] = await db
    .select({
      text: messages.message,
      senderSide: messages.senderSide,
      buyerId: enquiries.buyerId,
      sellerId: listings.sellerId,
    })
    .from(messages)
    .innerJoin(enquiries, eq(enquiries.id, messages.enquiryId))
    .leftJoin(listings, eq(listings.id, enquiries.listingId))
    .where(
      and(
        eq(messages.id, id),
        eq(messages.isRemoved, false),
        matchParticipant(reporter),
      ),
    );
  return (
    row && {
      authorId: row.senderSide === 'buyer' ? row.buyerId : row.sellerId,
      isOwn: row.senderSide === getSide(row, reporter),
      text: row.text,
    }
  );
}
