import {eq} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {QueryExecutor} from '../db/database.js';
import {bookings} from '../db/schema/bookings.js';
import {ApiError} from '../http/ApiError.js';
import type {BookingRow} from './bookingQueries.js';
import type {CreateBookingRequest} from './bookingSchemas.js';

const COMPARED_FIELD_NAMES = [
  'variantId',
  'dealerId',
  'date',
  'slot',
  'name',
  'phone',
] as const;

/** The booking that an identical request created. Any other use of its id is a 409. */
export async function findRepeatedBooking(
  executor: QueryExecutor,
  user: AuthenticatedUser | null,
  body: CreateBookingRequest,
): Promise<BookingRow | undefined> {
  const [booking] = await executor
    .select()
    .from(bookings)
    .where(eq(bookings.id, body.id));
  if (!booking) {
    return undefined;
  }
  const isSameCaller = booking.userId === null || booking.userId === user?.id;
  const isSameContent = COMPARED_FIELD_NAMES.every(
    fieldName => booking[fieldName] === body[fieldName],
  );
  if (!isSameCaller || !isSameContent) {
    throw createIdConflictError(body.id);
  }
  return booking;
}

export function createIdConflictError(bookingId: string): ApiError {
  return new ApiError(
    'ID_CONFLICT',
    `id ${bookingId} belongs to a different booking`,
  );
}
