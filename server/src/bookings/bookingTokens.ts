import {timingSafeEqual} from 'node:crypto';
import type {AppContext} from '../context.js';
import {createKeyedHash} from '../createKeyedHash.js';

/** `<booking id>.<keyed hash>`. It is derived, so the database stores no token. */
export function createBookingToken(
  context: AppContext,
  bookingId: string,
): string {
  return `${bookingId}.${createKeyedHash(context, 'booking-token', bookingId)}`;
}

/** The ids that `tokens` were issued for. An invalid token is ignored. */
export function verifyBookingTokens(
  context: AppContext,
  tokens: string[],
): string[] {
  return tokens.flatMap(token => {
    const [bookingId = ''] = token.split('.');
    const received = Buffer.from(token);
    const expected = Buffer.from(createBookingToken(context, bookingId));
    const isValid =
      received.length === expected.length &&
      timingSafeEqual(received, expected);
    return isValid ? [bookingId] : [];
  });
}
