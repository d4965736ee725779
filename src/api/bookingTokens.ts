import type {SecureStorage} from '../device/SecureStorage';
import {limits} from './generated/limits';

interface BookingToken {
  bookingId: string;
  token: string;
}

/** The tokens of the bookings made as a guest on this device, newest first. */
export async function loadBookingTokens(
  secureStorage: SecureStorage,
): Promise<BookingToken[]> {
  const secret = await secureStorage.getSecret('bookingTokens');
  return secret ? JSON.parse(secret) : [];
}

/** Keeps as many tokens as one lookup accepts. */
export async function saveBookingToken(
  secureStorage: SecureStorage,
  newToken: BookingToken,
): Promise<void> {
  const otherTokens = (await loadBookingTokens(secureStorage)).filter(
    ({bookingId}) => bookingId !== newToken.bookingId,
  );
  const tokens = [newToken, ...otherTokens].slice(
    0,
    limits.LookUpBookingsRequest.bookingTokens.maxItems,
  );
  await secureStorage.setSecret('bookingTokens', JSON.stringify(tokens));
}
