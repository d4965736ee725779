import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {guestAddressLimit} from '../../src/bookings/bookingLimits.js';
import {DAY_MS} from '../../src/calendar.js';
import {bookings} from '../../src/db/schema/bookings.js';
import {models} from '../../src/db/schema/catalogue.js';
import {dealers} from '../../src/db/schema/dealers.js';
import {
  cancelAsGuest,
  createGuestBooking,
  prepareBooking,
} from '../factories/bookings.js';
import {createDealer} from '../factories/dealers.js';
import {createPhone, createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function postAsGuest(body: object) {
  return server.guest.post('/bookings').send(body);
}

function createOpenBookings(phone: string) {
  return Promise.all([1, 2, 3].map(() => createGuestBooking(server, {phone})));
}

async function exhaustDailyLimit(phone: string) {
  for (let count = 0; count < 6; count++) {
    await cancelAsGuest(server, await createGuestBooking(server, {phone}));
  }
}

test('gives a guest the requested booking and its token', async () => {
  const {body, dealer} = await prepareBooking(server);

  const response = await postAsGuest(body).expect(201);

  expect(response.body).toMatchObject({
    ...body,
    status: 'requested',
    dealer: {name: dealer.name, brandNames: [response.body.brandName]},
    bookingToken: expect.any(String),
  });
  expect(response.text).not.toContain(dealer.loginPhone);
});

test('gives a signed-in user no token', async () => {
  const {client, phone} = await createSignedInUser(server);
  const {body} = await prepareBooking(server, {phone});

  const response = await client.post('/bookings').send(body).expect(201);

  expect(response.body).not.toHaveProperty('bookingToken');
});

test.each([
  ['name', '   '],
  ['phone', '12345'],
  ['slot', 'night'],
  ['date', '2027-02-30'],
  ['variantId', randomUUID()],
  ['dealerId', randomUUID()],
])('rejects an invalid %s', async (fieldName, value) => {
  const {body} = await prepareBooking(server);

  const response = await postAsGuest({...body, [fieldName]: value}).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
});

test('rejects a dealer of another brand', async () => {
  const dealerId = (await createDealer(server)).id;
  const {body} = await prepareBooking(server, {dealerId});

  const response = await postAsGuest(body).expect(422);

  expect(response.body.fieldErrors).toHaveProperty('dealerId');
});

test('rejects an unverified dealer', async () => {
  const {body} = await prepareBooking(server);
  await server.db.update(dealers).set({verified: false});

  const response = await postAsGuest(body).expect(422);

  expect(response.body.fieldErrors).toHaveProperty('dealerId');
});

test.each(['upcoming', 'discontinued'] as const)(
  'rejects a model that is %s',
  async status => {
    const {body} = await prepareBooking(server);
    await server.db.update(models).set({status});

    const response = await postAsGuest(body).expect(409);

    expect(response.body.errorCode).toBe('MODEL_NOT_LAUNCHED');
  },
);

test('rejects a fourth open booking, however the number is typed', async () => {
  await createOpenBookings('+919876543210');
  const {body} = await prepareBooking(server, {phone: '098765 43210'});

  const response = await postAsGuest(body).expect(409);

  expect(response.body.errorCode).toBe('BOOKING_LIMIT_REACHED');
});

test('accepts three of ten concurrent bookings on one number', async () => {
  const {body} = await prepareBooking(server);

  const responses = await Promise.all(
    Array.from({length: 10}, () => postAsGuest({...body, id: randomUUID()})),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([
    ...Array(3).fill(201),
    ...Array(7).fill(409),
  ]);
});

test('does not count a booking whose date has passed as open', async () => {
  const phone = createPhone();
  await createOpenBookings(phone);
  server.clock.advanceTime(2 * DAY_MS);
  const {body} = await prepareBooking(server, {phone});

  expect((await postAsGuest(body)).status).toBe(201);
});

test('creates one booking, token and SMS for concurrent repeats', async () => {
  const {body} = await prepareBooking(server);

  const responses = await Promise.all(
    Array.from({length: 8}, () => postAsGuest(body).expect(201)),
  );

  await server.runQueuedJobs();
  const tokens = responses.map(response => response.body.bookingToken);
  expect(new Set(tokens).size).toBe(1);
  expect(await server.db.$count(bookings)).toBe(1);
  expect(server.smsSender.sentMessages).toHaveLength(1);
});

test('answers a repeat although the number has reached its limit', async () => {
  const [{dealer, bookingToken, ...body}] =
    await createOpenBookings(createPhone());

  const response = await postAsGuest(body).expect(201);

  expect(response.body.bookingToken).toBe(bookingToken);
});

test('rejects a used id with different content', async () => {
  const {body} = await prepareBooking(server);
  await postAsGuest(body);

  const response = await postAsGuest({...body, name: 'Ravi'}).expect(409);

  expect(response.body.errorCode).toBe('ID_CONFLICT');
});

test("rejects a guest's repeat of a signed-in user's booking", async () => {
  const {client} = await createSignedInUser(server);
  const {body} = await prepareBooking(server);
  await client.post('/bookings').send(body).expect(201);

  expect((await postAsGuest(body)).status).toBe(409);
});

test('rejects a seventh guest booking on one number in a day', async () => {
  const {body} = await prepareBooking(server);
  await exhaustDailyLimit(body.phone);

  const response = await postAsGuest(body).expect(429);

  expect(response.headers['retry-after']).toBe('86400');
});

test("lets a number's owner book after guests exhausted its daily limit", async () => {
  const {client, phone} = await createSignedInUser(server);
  const {body} = await prepareBooking(server, {phone});
  await exhaustDailyLimit(phone);

  expect((await client.post('/bookings').send(body)).status).toBe(201);
});

test('rejects the 51st guest booking from one address in an hour', async () => {
  const address = '203.0.113.7';
  const {body} = await prepareBooking(server);
  for (let count = 0; count < 49; count++) {
    await guestAddressLimit.consume(server.context, address);
  }
  await postAsGuest(body).set('X-Forwarded-For', address).expect(201);

  const response = await postAsGuest({...body, id: randomUUID()}).set(
    'X-Forwarded-For',
    address,
  );

  expect(response.status).toBe(429);
});
