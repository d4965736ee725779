import {asc, desc, eq, inArray, type SQL} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {users} from '../db/schema/accounts.js';
import {listings} from '../db/schema/listings.js';
import {
  listingSummaryFields,
  toListingSummary,
} from '../listings/listingQueries.js';
import type {StaffListingSummary} from './moderationSchemas.js';

interface SummaryOptions {
  condition: SQL | undefined;
  limit: number;
  offset?: number;
  isOldestFirst?: boolean;
}

export async function loadStaffListingSummaries(
  {db, clock}: AppContext,
  {condition, limit, offset = 0, isOldestFirst = false}: SummaryOptions,
): Promise<StaffListingSummary[]> {
  const order = [listings.submittedAt, listings.id].map(
    isOldestFirst ? asc : desc,
  );
  // The rows that `offset` skips are read from an index only.
  const pageIds = db
    .select({id: listings.id})
    .from(listings)
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .offset(offset);
  const rows = await db
    .select({
      ...listingSummaryFields,
      version: listings.version,
      submittedAt: listings.submittedAt,
      rejectionReason: listings.rejectionReason,
      sellerId: users.id,
      sellerName: users.displayName,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(inArray(listings.id, pageIds))
    .orderBy(...order);
  return rows.map(row => ({
    ...toListingSummary(row, clock.now()),
    version: row.version,
    submittedAt: row.submittedAt.toISOString(),
    rejectionReason: row.rejectionReason,
    sellerId: row.sellerId,
    sellerName: row.sellerName,
  }));
}
