import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {Database} from '../db/database.js';
import {users} from '../db/schema/accounts.js';
import {dealers} from '../db/schema/dealers.js';
import {enquiries, messages} from '../db/schema/enquiries.js';
import {listings} from '../db/schema/listings.js';
import {
  createEnquiryNotFoundError,
  getSide,
  matchParticipant,
  matchUnreadMessages,
} from './enquiryAccess.js';
import {enquiryListingFields, toEnquiryListing} from './enquiryListing.js';
import type {Enquiry} from './enquirySchemas.js';
import {toMessage} from './toMessage.js';

export type EnquiryDetailRow = Awaited<
  ReturnType<typeof selectEnquiries>
>[number];

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');
const lastMessages = alias(messages, 'last_messages');

const lastMessageId = sql`(
  SELECT ${messages.id} FROM ${messages} WHERE ${messages.enquiryId} = ${enquiries.id}
  ORDER BY ${messages.sequence} DESC LIMIT 1
)`;

/** The enquiries of `user` that meet `condition`, the most recently active first. */
export function selectEnquiries(
  db: Database,
  user: AuthenticatedUser,
  condition: SQL | undefined,
) {
  return db
    .select({
      enquiry: enquiries,
      buyerName: buyers.displayName,
      seller: {displayName: sellers.displayName, phone: sellers.phone},
      listing: enquiryListingFields,
      dealer: dealers,
      lastMessage: lastMessages,
      unreadCount: db.$count(messages, matchUnreadMessages(user)),
    })
    .from(enquiries)
    .innerJoin(buyers, eq(buyers.id, enquiries.buyerId))
    .leftJoin(listings, eq(listings.id, enquiries.listingId))
    .leftJoin(sellers, eq(sellers.id, listings.sellerId))
    .leftJoin(dealers, eq(dealers.id, enquiries.dealerId))
    .leftJoin(lastMessages, eq(lastMessages.id, lastMessageId))
    .where(and(matchParticipant(user), condition))
    .orderBy(desc(enquiries.lastMessageAt), desc(enquiries.id));
}

/** Throws a 404 unless `user` takes part in the enquiry. */
export async function loadEnquiry(
  db: Database,
  user: AuthenticatedUser,
  enquiryId: string,
): Promise<EnquiryDetailRow> {
  const [row] = await selectEnquiries(db, user, eq(enquiries.id, enquiryId));
  if (!row) {
    throw createEnquiryNotFoundError(enquiryId);
  }
  return row;
}

export function toEnquiry(
  row: EnquiryDetailRow,
  user: AuthenticatedUser,
  now: Date,
): Enquiry {
  const {enquiry, dealer} = row;
  const side = getSide(enquiry, user);
  const isBuyer = side === 'buyer';
  const sellerName = dealer?.name ?? row.seller?.displayName ?? '';
  return {
    id: enquiry.id,
    listingId: enquiry.listingId,
    dealerId: enquiry.dealerId,
    side,
    otherPartyName: isBuyer ? sellerName : row.buyerName,
    listing: row.listing && toEnquiryListing(row.listing, side, now),
    dealer: dealer && {
      id: dealer.id,
      name: dealer.name,
      addressText: dealer.addressText,
    },
    lastMessage: row.lastMessage && toMessage(row.lastMessage, side),
    lastMessageAt: enquiry.lastMessageAt.toISOString(),
    unreadCount: row.unreadCount,
    isBlockedByCaller: isBuyer
      ? enquiry.isBlockedByBuyer
      : enquiry.isBlockedBySeller,
    isBlockedByOtherParty: isBuyer
      ? enquiry.isBlockedBySeller
      : enquiry.isBlockedByBuyer,
  };
}
