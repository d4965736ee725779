import {and, desc, eq, lt} from 'drizzle-orm';
import {z} from 'zod';
import {messages} from '../db/schema/enquiries.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {
  createPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
} from '../http/pagination.js';
import {
  loadEnquiry,
  toEnquiry,
  type EnquiryDetailRow,
} from './enquiryQueries.js';
import {enquirySchema, messageSchema} from './enquirySchemas.js';
import {toMessage} from './toMessage.js';

export const listMessages = defineRoute({
  operationId: 'listMessages',
  summary: 'An enquiry with its messages, the newest first',
  method: 'get',
  path: '/enquiries/{id}/messages',
  access: 'user',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(messageSchema)
    .extend({
      enquiry: enquirySchema,
      sellerPhone: z
        .string()
        .nullable()
        .describe('For the buyer of a dealer or of a chatAndCall listing'),
    })
    .meta({id: 'MessagePage'}),
  async handler({context: {db, clock}, user, params, query}) {
    const cursor = decodeCursor(query.cursor);
    const row = await loadEnquiry(db, user, params.id);
    const enquiry = toEnquiry(row, user, clock.now());
    const messageRows = await db
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.enquiryId, params.id),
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
  },
});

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
