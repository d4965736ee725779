import {and, desc, eq, lt} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {AppContext} from '../context.js';
import {messages} from '../db/schema/enquiries.js';
import {createPage, decodeCursor, pageQuerySchema} from '../http/pagination.js';
import {
  loadEnquiry,
  toEnquiry,
  type EnquiryDetailRow,
} from './enquiryQueries.js';
import type {MessagePage} from './enquirySchemas.js';
import {toMessage} from './toMessage.js';

/** The first page unless `query` names another. */
export async function loadMessagePage(
  {db, clock}: AppContext,
  user: AuthenticatedUser,
  enquiryId: string,
  query = pageQuerySchema.parse({}),
): Promise<MessagePage> {
  const cursor = decodeCursor(query.cursor);
  const row = await loadEnquiry(db, user, enquiryId);
  const enquiry = toEnquiry(row, user, clock.now());
  const messageRows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.enquiryId, enquiryId),
        cursor && lt(messages.sequence, cursor.sortKey),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(query.limit + 1);
  const page = createPage(
    messageRows,
    query.limit,
    message => toMessage(message, enquiry.side),
    message => ({sortKey: message.sequence, id: message.id}),
  );
  const sellerPhone = enquiry.side === 'buyer' ? getSellerPhone(row) : null;
  return {...page, enquiry, sellerPhone};
}

function getSellerPhone(row: EnquiryDetailRow): string | null {
  if (row.enquiry.isBlockedByBuyer || row.enquiry.isBlockedBySeller) {
    return null;
  }
  // A listing that was taken down, perhaps for fraud, must not offer a call.
  if (row.listing?.status === 'rejected') {
    return null;
  }
  if (row.seller && row.listing?.contactPreference === 'chatAndCall') {
    return row.seller.phone;
  }
  return row.dealer?.phone ?? null;
}
