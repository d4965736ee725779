import {and, eq} from 'drizzle-orm';
import {listings} from '../db/schema/listings.js';
import {defineRoute} from '../http/defineRoute.js';
import {idSchema} from '../http/fieldSchemas.js';
import {listingStatusSchema} from '../listings/listingSchemas.js';
import {
  countMatches,
  createStaffPageSchema,
  staffPageQuerySchema,
} from '../staff/staffPagination.js';
import {loadStaffListingSummaries} from './loadStaffListingSummaries.js';
import {staffListingSummarySchema} from './moderationSchemas.js';

export const listStaffListings = defineRoute({
  operationId: 'listStaffListings',
  summary: 'Listings: the pending queue oldest first, any other newest first',
  method: 'get',
  path: '/staff/listings',
  access: 'editor',
  query: staffPageQuerySchema.extend({
    status: listingStatusSchema.optional(),
    sellerId: idSchema.optional(),
  }),
  response: createStaffPageSchema(staffListingSummarySchema),
  async handler({context, query: {status, sellerId, offset, limit}}) {
    const condition = and(
      status && eq(listings.status, status),
      sellerId ? eq(listings.sellerId, sellerId) : undefined,
    );
    // The order makes the count read an index, not the table.
    const matches = context.db
      .select({id: listings.id})
      .from(listings)
      .where(condition)
      .orderBy(listings.submittedAt);
    const [items, totalCount] = await Promise.all([
      loadStaffListingSummaries(context, {
        condition,
        limit,
        offset,
        isOldestFirst: status === 'pending',
      }),
      countMatches(context.db, matches),
    ]);
    return {items, totalCount};
  },
});
