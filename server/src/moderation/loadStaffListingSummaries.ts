import {asc, desc, eq, type SQL} from 'drizzle-orm';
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
  const orderBy = isOldestFirst ? asc : desc;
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
    .where(condition)
    .orderBy(orderBy(listings.submittedAt), orderBy(listings.id))
    .limit(limit)
    .offset(offset);
  return rows.map(row => ({
    ...toListingSummary(row, clock.now()),
    version: row.version,
    submittedAt: row.submittedAt.toISOString(),
    rejectionReason: row.rejectionReason,
    sellerId: row.sellerId,
    sellerName: row.sellerName,
  }));
}
