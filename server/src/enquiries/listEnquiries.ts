import {and, eq, ne, sql} from 'drizzle-orm';
import {enquiries} from '../db/schema/enquiries.js';
import {defineRoute} from '../http/defineRoute.js';
import {
  createPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
} from '../http/pagination.js';
import {selectEnquiries, toEnquiry} from './enquiryQueries.js';
import {
  enquirySchema,
  enquirySideSchema,
  subjectIdsSchema,
} from './enquirySchemas.js';

export const listEnquiries = defineRoute({
  operationId: 'listEnquiries',
  summary: "The caller's enquiries, the most recently active first",
  method: 'get',
  path: '/enquiries',
  access: 'user',
  query: pageQuerySchema.extend({
    ...subjectIdsSchema.shape,
    side: enquirySideSchema.optional(),
  }),
  response: createPageSchema(enquirySchema).meta({id: 'EnquiryPage'}),
  async handler({context, user, query}) {
    const {listingId, dealerId, side, limit} = query;
    const cursor = decodeCursor(query.cursor);
    const rows = await selectEnquiries(
      context.db,
      user,
      and(
        listingId ? eq(enquiries.listingId, listingId) : undefined,
        dealerId ? eq(enquiries.dealerId, dealerId) : undefined,
        side && (side === 'buyer' ? eq : ne)(enquiries.buyerId, user.id),
        cursor &&
          sql`(${enquiries.lastMessageAt}, ${enquiries.id}) < (${new Date(cursor.sortKey)}, ${cursor.id})`,
      ),
    ).limit(limit + 1);
    return createPage(
      rows,
      limit,
      row => toEnquiry(row, user, context.clock.now()),
      ({enquiry}) => ({
        sortKey: enquiry.lastMessageAt.getTime(),
        id: enquiry.id,
      }),
    );
  },
});
