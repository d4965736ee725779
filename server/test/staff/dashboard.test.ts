import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addDays, getIndiaDate} from '../../src/calendar.js';
import {bookings} from '../../src/db/schema/bookings.js';
import {feedback} from '../../src/db/schema/feedback.js';
import {createVariant} from '../factories/catalogue.js';
import {createDealer} from '../factories/dealers.js';
import {createListing} from '../factories/listings.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function insertBooking(ageDays: number, daysAhead = 2) {
  const now = server.clock.now();
  const id = randomUUID();
  await server.db.insert(bookings).values({
    id,
    variantId: (await createVariant(server)).id,
    dealerId: (await createDealer(server)).id,
    date: getIndiaDate(addDays(now, daysAhead)),
    slot: 'morning',
    name: 'Asha',
    phone: '+919876543210',
    createdAt: addDays(now, -ageDays),
  });
  return id;
}

async function insertFeedback() {
  const [row] = await server.db
    .insert(feedback)
    .values({text: 'Add trucks', appVersion: '1.0.0'})
    .returning();
  return row;
}

test('the dashboard counts what is waiting', async () => {
  const {client} = await createEditor(server);
  await createListing(server, {status: 'pending'});
  await createListing(server);
  await insertBooking(2);
  await insertFeedback();

  const {body} = await client.get('/staff/dashboard');

  expect(body).toEqual({
    pendingListingCount: 1,
    openReportCount: 0,
    unansweredBookingCount: 1,
    unhandledFeedbackCount: 1,
  });
});

test('a booking is unanswered after a day, until its date passes', async () => {
  const {client} = await createEditor(server);
  await insertBooking(0.9);
  await insertBooking(3, -1);
  const id = await insertBooking(1.1);

  const {body} = await client.get('/staff/bookings?isUnanswered=true');

  expect(body.items).toMatchObject([{id, maskedPhone: '••••••3210'}]);
});

test('handled feedback leaves the dashboard', async () => {
  const {client} = await createEditor(server);
  const {id} = await insertFeedback();

  await client.post(`/staff/feedback/${id}/mark-handled`).expect(200);

  const {body} = await client.get('/staff/dashboard');
  expect(body.unhandledFeedbackCount).toBe(0);
});
