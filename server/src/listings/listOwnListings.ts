import {and, desc, eq, sql} from 'drizzle-orm';
import {enquiries} from '../db/schema/enquiries.js';
import {listings} from '../db/schema/listings.js';
import {defineRoute} from '../http/defineRoute.js';
import {
  createPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
} from '../http/pagination.js';
import {listingSummaryFields, toListingSummary} from './listingQueries.js';
import {ownListingSchema} from './listingSchemas.js';

export const listOwnListings = defineRoute({
  operationId: 'listOwnListings',
  summary: "The caller's listings in every status, newest first",
  method: 'get',
  path: '/me/listings',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(ownListingSchema).meta({id: 'OwnListingPage'}),
  async handler({context: {db, clock}, user, query}) {
    const cursor = decodeCursor(query.cursor);
    const rows = await db
      .select({
        ...listingSummaryFields,
        views: listings.views,
        rejectionReason: listings.rejectionReason,
        createdAt: listings.createdAt,
        enquiryCount: db.$count(
          enquiries,
          eq(enquiries.listingId, listings.id),
        ),
      })
      .from(listings)
      .where(
        and(
          eq(listings.sellerId, user.id),
          cursor &&
            sql`(${listings.createdAt}, ${listings.id}) < (${new Date(cursor.sortKey)}, ${cursor.id})`,
        ),
      )
      .orderBy(desc(listings.createdAt), desc(listings.id))
      .limit(query.limit + 1);
    return createPage(
      rows,
      query.limit,
      row => ({
        ...toListingSummary(row, clock.now()),
        views: row.views,
        enquiryCount: row.enquiryCount,
        rejectionReason: row.rejectionReason,
        createdAt: row.createdAt.toISOString(),
        expiresAt: row.expiresAt?.toISOString() ?? null,
      }),
      row => ({sortKey: row.createdAt.getTime(), id: row.id}),
    );
  },
});
