import {and, eq, inArray, isNotNull, or, type SQL} from 'drizzle-orm';
import type {Request} from 'express';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {AppContext} from '../context.js';
import {bookings} from '../db/schema/bookings.js';
import {ApiError} from '../http/ApiError.js';
import {verifyBookingTokens} from './bookingTokens.js';

/** The bookings that `user` made, those on their number, and those of `tokens`. */
export function matchCustomerBookings(
  context: AppContext,
  user: AuthenticatedUser | null,
  tokens: string[],
): SQL | undefined {
  return and(
    // An account deletion erases the number, which revokes the booking's token.
    isNotNull(bookings.phone),
    or(
      inArray(bookings.id, verifyBookingTokens(context, tokens)),
      user ? eq(bookings.userId, user.id) : undefined,
      user ? eq(bookings.phone, user.phone) : undefined,
    ),
  );
}

/** Matches `bookingId` if the bearer token or `X-Booking-Token` gives access to it. */
export function matchRequestedBooking(
  context: AppContext,
  user: AuthenticatedUser | null,
  request: Request,
  bookingId: string,
): SQL | undefined {
  const token = request.get('X-Booking-Token');
  if (!user && !token) {
    throw new ApiError(
      'UNAUTHENTICATED',
      'A bearer token or an X-Booking-Token header is required',
    );
  }
  return and(
    eq(bookings.id, bookingId),
    matchCustomerBookings(context, user, token ? [token] : []),
  );
}
