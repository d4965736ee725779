import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {Transaction} from '../db/database.js';
import {dealers} from '../db/schema/dealers.js';
import {enquiries, messages} from '../db/schema/enquiries.js';
import {listings} from '../db/schema/listings.js';
import {ApiError} from '../http/ApiError.js';
import type {EnquirySide} from './enquirySchemas.js';

export type EnquiryRow = typeof enquiries.$inferSelect;

export const READ_SEQUENCE_KEYS = {
  buyer: 'buyerReadSequence',
  seller: 'sellerReadSequence',
} as const;

/** `ANY(ARRAY(…))` lets PostgreSQL combine three index scans; `IN` would scan the table. */
export function matchParticipant(user: AuthenticatedUser): SQL {
  return sql`(
    ${enquiries.buyerId} = ${user.id}
    OR ${matchListingSeller(user.id)}
    OR ${enquiries.dealerId} = ANY(ARRAY(
      SELECT ${dealers.id} FROM ${dealers}
      WHERE ${dealers.loginPhone} = ${user.phone} AND ${dealers.verified}))
  )`;
}

function matchListingSeller(sellerId: string): SQL {
  return sql`${enquiries.listingId} = ANY(ARRAY(
    SELECT ${listings.id} FROM ${listings} WHERE ${listings.sellerId} = ${sellerId}))`;
}

/** The messages that `user` received after their read marker, in the outer query's enquiry. */
export function matchUnreadMessages(user: AuthenticatedUser): SQL {
  return sql`(
    ${messages.enquiryId} = ${enquiries.id}
    AND (${messages.senderSide} = 'buyer') <> (${enquiries.buyerId} = ${user.id})
    AND ${messages.sequence} > CASE ${enquiries.buyerId}
      WHEN ${user.id} THEN ${enquiries.buyerReadSequence}
      ELSE ${enquiries.sellerReadSequence} END
  )`;
}

/** A block covers the person, so it spans their enquiries on all listings of `sellerId`. */
export function matchListingParties(buyerId: string, sellerId: string): SQL {
  return sql`(${enquiries.buyerId} = ${buyerId} AND ${matchListingSeller(sellerId)})`;
}

export function getSide(
  enquiry: Pick<EnquiryRow, 'buyerId'>,
  user: AuthenticatedUser,
): EnquirySide {
  return enquiry.buyerId === user.id ? 'buyer' : 'seller';
}

/** Throws a 404 unless `user` takes part in the enquiry. */
export async function lockEnquiry(
  tx: Transaction,
  user: AuthenticatedUser,
  enquiryId: string,
): Promise<EnquiryRow> {
  const [enquiry] = await tx
    .select()
    .from(enquiries)
    .where(and(eq(enquiries.id, enquiryId), matchParticipant(user)))
    .for('no key update');
  if (!enquiry) {
    throw createEnquiryNotFoundError(enquiryId);
  }
  return enquiry;
}

export function createEnquiryNotFoundError(enquiryId: string): ApiError {
  return new ApiError('NOT_FOUND', `The caller has no enquiry ${enquiryId}`);
}
