import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {bookings} from '../../src/db/schema/bookings.js';
import {dealers} from '../../src/db/schema/dealers.js';
import {cancelAsGuest, createGuestBooking} from '../factories/bookings.js';
import {createDealer} from '../factories/dealers.js';
import {createEditor, createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createBookingAndSignInDealer() {
  const booking = await createGuestBooking(server);
  const {client} = await createSignedInUser(server, {
    phone: String(booking.dealer.loginPhone),
  });
  const postAction = (action: string, bookingId = booking.id) =>
    client.post(`/dealer/bookings/${bookingId}/${action}`);
  return {booking, client, postAction};
}

async function runJobsAndGetTexts(phone: string) {
  await server.runQueuedJobs();
  return server.smsSender.sentMessages
    .filter(sms => sms.phone === phone)
    .map(sms => sms.text);
}

describe.each([
  {method: 'get', path: '/dealer/profile'},
  {method: 'get', path: '/dealer/bookings'},
  {method: 'post', path: `/dealer/bookings/${randomUUID()}/confirm`},
] as const)('$method $path', ({method, path}) => {
  test('rejects a guest', async () => {
    expect((await server.guest[method](path)).status).toBe(401);
  });

  test('rejects an editor who is not a dealer', async () => {
    const {client} = await createEditor(server);

    expect((await client[method](path)).status).toBe(403);
  });

  test('rejects an unverified dealer', async () => {
    const {client} = await createBookingAndSignInDealer();
    await server.db.update(dealers).set({verified: false});

    expect((await client[method](path)).status).toBe(403);
  });
});

test('lists every dealership of the login phone', async () => {
  const {client, phone} = await createSignedInUser(server);
  await createDealer(server, {name: 'Andheri Motors', loginPhone: phone});
  await createDealer(server, {name: 'Bandra Motors', loginPhone: phone});
  await createDealer(server);

  const response = await client.get('/dealer/profile');

  expect(response.body.dealers).toMatchObject([
    {name: 'Andheri Motors'},
    {name: 'Bandra Motors'},
  ]);
});

test("lists the dealer's own bookings with the customer's number", async () => {
  const {booking, client} = await createBookingAndSignInDealer();
  await createGuestBooking(server);

  const response = await client.get('/dealer/bookings');

  expect(response.body).toMatchObject({
    items: [{phone: booking.phone, availableActions: ['confirm', 'cancel']}],
    totalCount: 1,
  });
});

test("lists nothing for another dealer's id", async () => {
  const {client} = await createBookingAndSignInDealer();
  const {dealerId} = await createGuestBooking(server);

  const response = await client.get('/dealer/bookings').query({dealerId});

  expect(response.body).toEqual({items: [], totalCount: 0});
});

test('filters bookings by status', async () => {
  const {client} = await createBookingAndSignInDealer();

  const response = await client.get('/dealer/bookings?status=confirmed');

  expect(response.body).toEqual({items: [], totalCount: 0});
});

test.each(['confirm', 'cancel', 'complete'])(
  "refuses to %s another dealer's booking",
  async action => {
    const {postAction} = await createBookingAndSignInDealer();
    const otherBooking = await createGuestBooking(server);

    expect((await postAction(action, otherBooking.id)).status).toBe(404);
  },
);

test.each([
  ['confirm', 'confirmed'],
  ['cancel', 'cancelled'],
])('sends the customer one SMS for a repeated %s', async (action, status) => {
  const {booking, postAction} = await createBookingAndSignInDealer();

  const responses = await Promise.all([postAction(action), postAction(action)]);

  expect(responses).toMatchObject([{body: {status}}, {body: {status}}]);
  expect(await runJobsAndGetTexts(booking.phone)).toEqual([
    expect.stringContaining(status),
  ]);
});

test('sends no delayed confirmation for a cancelled booking', async () => {
  const {booking, postAction} = await createBookingAndSignInDealer();
  await postAction('confirm');

  await cancelAsGuest(server, booking);

  expect(await runJobsAndGetTexts(booking.phone)).toEqual([]);
});

test('completes a confirmed booking', async () => {
  const {postAction} = await createBookingAndSignInDealer();
  await postAction('confirm');

  const response = await postAction('complete');

  expect(response.body).toMatchObject({
    status: 'completed',
    availableActions: [],
  });
});

test.each([
  {action: 'confirm', values: {status: 'cancelled'}},
  {action: 'confirm', values: {date: '2020-01-01'}},
  {action: 'complete', values: {status: 'requested'}},
  {action: 'cancel', values: {status: 'completed'}},
] as const)(
  'refuses to $action a booking with $values',
  async ({action, values}) => {
    const {postAction} = await createBookingAndSignInDealer();
    await server.db.update(bookings).set(values);

    const response = await postAction(action).expect(409);

    expect(response.body.errorCode).toBe('STATUS_CONFLICT');
  },
);
