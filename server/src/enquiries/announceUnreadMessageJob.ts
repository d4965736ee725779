import {eq} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Database} from '../db/database.js';
import {users} from '../db/schema/accounts.js';
import {dealers} from '../db/schema/dealers.js';
import {enquiries, messages} from '../db/schema/enquiries.js';
import {listings} from '../db/schema/listings.js';
import {defineJob} from '../jobs/defineJob.js';
import {formatListingTitle} from '../listings/listingQueries.js';
import {sendNotification} from '../sms/sendNotification.js';
import {READ_SEQUENCE_KEYS} from './enquiryAccess.js';
import {enquiryListingFields, toEnquiryListing} from './enquiryListing.js';

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

/** Sends an SMS about a side's first message, unless it has been read or blocked. */
export const announceUnreadMessageJob = defineJob<{messageId: string}>({
  name: 'announce-unread-message',
  async handler(context, {messageId}) {
    const row = await findMessage(context.db, messageId);
    if (!row) {
      return;
    }
    const {enquiry, listing, dealer, sellerPhone} = row;
    const recipientSide = row.senderSide === 'buyer' ? 'seller' : 'buyer';
    const isRead = enquiry[READ_SEQUENCE_KEYS[recipientSide]] >= row.sequence;
    if (isRead || enquiry.isBlockedByBuyer || enquiry.isBlockedBySeller) {
      return;
    }

    if (recipientSide === 'buyer') {
      const listingTitle =
        listing &&
        toEnquiryListing(listing, 'buyer', context.clock.now()).title;
      await sendNotification(context, row.buyerPhone, 'firstReply', {
        subject: dealer?.name ?? listingTitle ?? 'a vehicle',
      });
    } else if (listing && sellerPhone) {
      await sendNotification(context, sellerPhone, 'newEnquiry', {
        listingTitle: formatListingTitle(listing),
      });
    } else if (dealer?.verified && dealer.loginPhone) {
      await sendNotification(context, dealer.loginPhone, 'dealerNewEnquiry', {
        dealerName: dealer.name,
      });
    }
  },
});

async function findMessage(db: Database, messageId: string) {
  const [row] = await db
    .select({
      sequence: messages.sequence,
      senderSide: messages.senderSide,
      enquiry: enquiries,
      listing: enquiryListingFields,
      dealer: dealers,
      buyerPhone: buyers.phone,
      sellerPhone: sellers.phone,
    })
    .from(messages)
    .innerJoin(enquiries, eq(enquiries.id, messages.enquiryId))
    .innerJoin(buyers, eq(buyers.id, enquiries.buyerId))
    .leftJoin(listings, eq(listings.id, enquiries.listingId))
    .leftJoin(sellers, eq(sellers.id, listings.sellerId))
    .leftJoin(dealers, eq(dealers.id, enquiries.dealerId))
    .where(eq(messages.id, messageId));
  return row;
}
