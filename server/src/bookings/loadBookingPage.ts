import {and, sql, type SQL} from 'drizzle-orm';
import type {z} from 'zod';
import type {AppContext} from '../context.js';
import {bookings} from '../db/schema/bookings.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type pageQuerySchema,
} from '../http/pagination.js';
import {
  createSortKeyExpression,
  selectBookings,
  toBooking,
} from './bookingQueries.js';
import type {Booking} from './bookingSchemas.js';

export async function loadBookingPage(
  context: AppContext,
  condition: SQL | undefined,
  query: z.infer<typeof pageQuerySchema>,
): Promise<Page<Booking>> {
  const now = context.clock.now();
  const cursor = decodeCursor(query.cursor);
  const sortKey = createSortKeyExpression(now);
  const rows = await selectBookings(context.db, now)
    .where(
      and(
        condition,
        cursor &&
          sql`(${sortKey}, ${bookings.id}) > (${cursor.sortKey}::bigint, ${cursor.id})`,
      ),
    )
    .orderBy(sortKey, bookings.id)
    .limit(query.limit + 1);
  return createPage(rows, query.limit, toBooking, row => row);
}
