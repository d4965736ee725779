import {describe, expect, test} from 'vitest';
import {deleteAccount} from '../../src/accounts/deleteAccount.js';
import {bookings} from '../../src/db/schema/bookings.js';
import {cancelAsGuest, createGuestBooking} from '../factories/bookings.js';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function getIds(items: Array<{id: string}>) {
  return items.map(({id}) => id);
}

describe.each([
  {method: 'get', suffix: ''},
  {method: 'post', suffix: '/cancel'},
] as const)('$method /bookings/{id}$suffix', ({method, suffix}) => {
  function sendRequest(client: typeof server.guest, bookingId: string) {
    return client[method](`/bookings/${bookingId}${suffix}`);
  }

  test('rejects the id alone', async () => {
    const {id} = await createGuestBooking(server);

    expect((await sendRequest(server.guest, id)).status).toBe(401);
  });

  test("rejects another booking's token", async () => {
    const {id} = await createGuestBooking(server);
    const {bookingToken} = await createGuestBooking(server);

    const response = await sendRequest(server.guest, id).set(
      'X-Booking-Token',
      bookingToken,
    );

    expect(response.status).toBe(404);
  });

  test('rejects another user', async () => {
    const {id} = await createGuestBooking(server);
    const {client} = await createSignedInUser(server);

    expect((await sendRequest(client, id)).status).toBe(404);
  });

  test("accepts the booking's token", async () => {
    const {id, bookingToken} = await createGuestBooking(server);

    const response = await sendRequest(server.guest, id).set(
      'X-Booking-Token',
      bookingToken,
    );

    expect(response.body.id).toBe(id);
    expect(response.body).not.toHaveProperty('bookingToken');
  });

  test('accepts the owner of the number', async () => {
    const {client, phone} = await createSignedInUser(server);
    const {id} = await createGuestBooking(server, {phone});

    expect((await sendRequest(client, id)).status).toBe(200);
  });
});

test('refuses to cancel a completed booking', async () => {
  const booking = await createGuestBooking(server);
  await server.db.update(bookings).set({status: 'completed'});

  const response = await cancelAsGuest(server, booking).expect(409);

  expect(response.body.errorCode).toBe('STATUS_CONFLICT');
});

test("revokes a token when the number's account is deleted", async () => {
  const booking = await createGuestBooking(server);

  await deleteAccount(server.context, booking.phone);

  expect((await cancelAsGuest(server, booking)).status).toBe(404);
});

test('looks up only the bookings whose tokens are valid', async () => {
  const own = await createGuestBooking(server);
  const other = await createGuestBooking(server, {phone: own.phone});
  const alteredToken = own.bookingToken.replace(own.id, other.id);

  const response = await server.guest
    .post('/bookings/lookup')
    .send({bookingTokens: [own.bookingToken, alteredToken, other.id, 'é']});

  expect(getIds(response.body.items)).toEqual([own.id]);
});

test('looks up nothing for a guest without tokens', async () => {
  await createGuestBooking(server);

  const response = await server.guest
    .post('/bookings/lookup')
    .send({bookingTokens: []});

  expect(response.body).toEqual({items: [], nextCursor: null});
});

test("adds a signed-in caller's own bookings to a lookup", async () => {
  const {client, phone} = await createSignedInUser(server);
  await createGuestBooking(server, {phone});
  const {bookingToken} = await createGuestBooking(server);

  const response = await client
    .post('/bookings/lookup')
    .send({bookingTokens: [bookingToken]});

  expect(response.body.items).toHaveLength(2);
});

test("pages through the caller's number, open bookings soonest first", async () => {
  server.clock.setTime('2027-03-10T12:00:00+05:30');
  const {client, phone} = await createSignedInUser(server);
  const laterBooking = await createGuestBooking(server, {
    phone,
    date: '2027-03-20',
  });
  const closed = await createGuestBooking(server, {phone, date: '2027-03-11'});
  const earlierBooking = await createGuestBooking(server, {
    phone,
    date: '2027-03-12',
  });
  await createGuestBooking(server);
  await cancelAsGuest(server, closed);

  const firstPage = await client.get('/me/bookings').query({limit: 2});
  const secondPage = await client
    .get('/me/bookings')
    .query({cursor: firstPage.body.nextCursor});

  expect(getIds([...firstPage.body.items, ...secondPage.body.items])).toEqual(
    getIds([earlierBooking, laterBooking, closed]),
  );
});
