import {expect, test} from 'vitest';
import {deleteAccount} from '../../src/accounts/deleteAccount.js';
import {cancelAsGuest, createGuestBooking} from '../factories/bookings.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const NEW_BOOKING_TEXT = expect.stringContaining('/console');
const CANCELLATION_TEXT = expect.stringContaining('cancelled');

test("sends the console's link to the dealer's login phone", async () => {
  const {dealer} = await createGuestBooking(server);

  await server.runQueuedJobs();

  expect(server.smsSender.sentMessages).toMatchObject([
    {phone: dealer.loginPhone, text: NEW_BOOKING_TEXT},
  ]);
});

test('delivers the SMS of a booking made during a gateway outage', async () => {
  server.smsSender.isFailing = true;
  const {dealer} = await createGuestBooking(server);
  await expect(server.runQueuedJobs()).rejects.toThrow('503');
  server.smsSender.isFailing = false;

  await server.runQueuedJobs();

  expect(server.smsSender.sentMessages).toMatchObject([
    {phone: dealer.loginPhone},
  ]);
});

test('sends the dealer one SMS for concurrent cancellations', async () => {
  const booking = await createGuestBooking(server);

  await Promise.all(
    [1, 2].map(() => cancelAsGuest(server, booking).expect(200)),
  );

  await server.runQueuedJobs();
  expect(server.smsSender.sentMessages).toMatchObject([
    {text: NEW_BOOKING_TEXT},
    {phone: booking.dealer.loginPhone, text: CANCELLATION_TEXT},
  ]);
});

test('tells the dealer when an account deletion cancels a booking', async () => {
  const {phone, dealer} = await createGuestBooking(server);

  await deleteAccount(server.context, phone);

  await server.runQueuedJobs();
  expect(server.smsSender.sentMessages).toMatchObject([
    {text: NEW_BOOKING_TEXT},
    {phone: dealer.loginPhone, text: CANCELLATION_TEXT},
  ]);
});
