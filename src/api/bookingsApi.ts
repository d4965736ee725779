import {toApiFailure, type ApiFailure} from './ApiFailure';
import type {Page, Schemas} from './apiTypes';
import type {AppServices} from './AppServices';
import {baseApi, cursorPaging} from './baseApi';
import {loadBookingTokens, saveBookingToken} from './bookingTokens';

export interface BookingResult {
  booking: Schemas['Booking'];
  /** The keychain refused a guest's token, so only a sign-in will show the booking. */
  isTokenLost: boolean;
}

/** Tokens stay inside these functions: an argument or a result would enter Redux. */
export const bookingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBookings: build.infiniteQuery<
      Page<Schemas['Booking']>,
      void,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({pageParam}, {extra}) =>
        toQueryResult(fetchBookingPage(extra as AppServices, pageParam)),
      providesTags: ['Booking', 'Viewer'],
    }),
    createBooking: build.mutation<
      BookingResult,
      Schemas['CreateBookingRequest']
    >({
      queryFn: (request, {extra}) =>
        toQueryResult(postBooking(extra as AppServices, request)),
      invalidatesTags: result => (result ? ['Booking'] : []),
    }),
    cancelBooking: build.mutation<Schemas['Booking'], string>({
      queryFn: (bookingId, {extra}) =>
        toQueryResult(postCancellation(extra as AppServices, bookingId)),
      invalidatesTags: ['Booking'],
    }),
  }),
});

async function fetchBookingPage(
  {device, httpClient, tokenStore}: AppServices,
  cursor: string | null,
): Promise<Page<Schemas['Booking']>> {
  const tokens = await loadBookingTokens(device.secureStorage);
  if (tokens.length === 0 && !(await tokenStore.loadTokens())) {
    return {items: [], nextCursor: null};
  }
  const {data} = await httpClient.post<Schemas['BookingPage']>(
    '/bookings/lookup',
    {bookingTokens: tokens.map(({token}) => token)},
    {params: {cursor}},
  );
  return data;
}

async function postBooking(
  {device, httpClient}: AppServices,
  request: Schemas['CreateBookingRequest'],
): Promise<BookingResult> {
  const response = await httpClient.post<Schemas['CreatedBooking']>(
    '/bookings',
    request,
  );
  const {bookingToken, ...booking} = response.data;
  try {
    if (bookingToken) {
      await saveBookingToken(device.secureStorage, {
        bookingId: booking.id,
        token: bookingToken,
      });
    }
    return {booking, isTokenLost: false};
  } catch {
    return {booking, isTokenLost: true};
  }
}

async function postCancellation(
  {device, httpClient}: AppServices,
  bookingId: string,
): Promise<Schemas['Booking']> {
  const tokens = await loadBookingTokens(device.secureStorage);
  const token = tokens.find(entry => entry.bookingId === bookingId)?.token;
  const {data} = await httpClient.post<Schemas['Booking']>(
    `/bookings/${bookingId}/cancel`,
    undefined,
    {headers: {'X-Booking-Token': token}},
  );
  return data;
}

function toQueryResult<Data>(
  request: Promise<Data>,
): Promise<{data: Data} | {error: ApiFailure}> {
  return request.then(
    data => ({data}),
    error => ({error: toApiFailure(error)}),
  );
}
