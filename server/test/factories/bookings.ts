import {randomUUID} from 'node:crypto';
import {addDays, getIndiaDate} from '../../src/calendar.js';
import type {bookings} from '../../src/db/schema/bookings.js';
import type {TestServer} from '../support/setUpTestServer.js';
import {createModel, createVariant} from './catalogue.js';
import {createDealer} from './dealers.js';
import {createPhone} from './users.js';

type BookingValues = Partial<typeof bookings.$inferInsert>;

/** A valid `POST /bookings` body for tomorrow, with a new variant and its dealer. */
export async function prepareBooking(
  server: TestServer,
  values: BookingValues = {},
) {
  const model = await createModel(server);
  const variant = await createVariant(server, {modelId: model.id});
  const dealer = await createDealer(server, {brandIds: [model.brandId]});
  const body = {
    id: randomUUID(),
    variantId: variant.id,
    dealerId: dealer.id,
    date: getIndiaDate(addDays(server.clock.now(), 1)),
    slot: 'morning',
    name: 'Asha',
    phone: createPhone(),
    ...values,
  };
  return {body, model, dealer};
}

export async function createGuestBooking(
  server: TestServer,
  values: BookingValues = {},
) {
  const {body, dealer} = await prepareBooking(server, values);
  const response = await server.guest.post('/bookings').send(body).expect(201);
  return {...body, dealer, bookingToken: String(response.body.bookingToken)};
}

export function cancelAsGuest(
  server: TestServer,
  booking: {id: string; bookingToken: string},
) {
  return server.guest
    .post(`/bookings/${booking.id}/cancel`)
    .set('X-Booking-Token', booking.bookingToken);
}
