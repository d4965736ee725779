import {eq, sql, type SQL} from 'drizzle-orm';
import {getIndiaDate} from '../calendar.js';
import {modelCoverUrl} from '../catalogue/modelQueries.js';
import type {AppContext} from '../context.js';
import type {QueryExecutor} from '../db/database.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {bookings} from '../db/schema/bookings.js';
import {brands, models, variants} from '../db/schema/catalogue.js';
import {dealers} from '../db/schema/dealers.js';
import {dealerFields} from '../dealers/dealerQueries.js';
import {selectInstant} from '../staff/resources/sqlFragments.js';
import type {Booking} from './bookingSchemas.js';

export type BookingRow = typeof bookings.$inferSelect;

/** More than twice any day number, so that closed bookings sort after open ones. */
const CLOSED_SORT_KEY_BASE = 1_000_000;

const bookingFields = {
  id: bookings.id,
  status: bookings.status,
  date: bookings.date,
  slot: bookings.slot,
  name: bookings.name,
  phone: bookings.phone,
  variantId: bookings.variantId,
  variantName: variants.name,
  fuel: variants.fuel,
  modelId: variants.modelId,
  modelName: models.name,
  brandName: brands.name,
  coverUrl: modelCoverUrl,
  dealerId: bookings.dealerId,
  dealer: dealerFields,
  createdAt: selectInstant(bookings.createdAt),
};

/** Starts a query for bookings; add its conditions, order and limit. */
export function selectBookings(executor: QueryExecutor, now: Date) {
  return executor
    .select({...bookingFields, sortKey: createSortKeyExpression(now)})
    .from(bookings)
    .innerJoin(variants, eq(variants.id, bookings.variantId))
    .innerJoin(models, eq(models.id, variants.modelId))
    .innerJoin(brands, eq(brands.id, models.brandId))
    .innerJoin(dealers, eq(dealers.id, bookings.dealerId));
}

export function toBooking({
  sortKey,
  ...booking
}: Booking & {sortKey: number}): Booking {
  return booking;
}

/** For a booking that exists and that the caller may read. */
export async function loadBooking(
  context: AppContext,
  bookingId: string,
): Promise<Booking> {
  const rows = await selectBookings(context.db, context.clock.now()).where(
    eq(bookings.id, bookingId),
  );
  return toBooking(getOnlyRow(rows));
}

/** Requested or confirmed, for a date that has not passed in India. */
export function matchOpenBookings(now: Date): SQL {
  return sql`(${bookings.status} IN ('requested', 'confirmed')
    AND ${bookings.date} >= ${getIndiaDate(now)})`;
}

/** Ascending: open bookings soonest first, then the others latest first. */
export function createSortKeyExpression(now: Date): SQL<number> {
  const dayNumber = sql`(${bookings.date} - DATE '1970-01-01')`;
  return sql`CASE WHEN ${matchOpenBookings(now)} THEN ${dayNumber}
    ELSE ${CLOSED_SORT_KEY_BASE} - ${dayNumber} END`;
}
