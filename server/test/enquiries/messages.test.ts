import {expect, test} from 'vitest';
import {listings} from '../../src/db/schema/listings.js';
import {rateLimits} from '../../src/db/schema/rateLimits.js';
import {
  createListingEnquiry,
  createMessageBody,
  postMessage,
} from '../factories/enquiries.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const SCAM_MESSAGE = 'Scan this QR and pay ₹5,000 advance to hold it.';

function exhaustDailyLimits() {
  return server.db.update(rateLimits).set({points: 500});
}

test('pages back from the newest message', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  await postMessage(seller, id, 'Yes');
  await postMessage(buyer, id, 'शनिवार को आऊँ? <b>');
  const path = `/enquiries/${id}/messages?limit=2`;

  const {body: first} = await buyer.client.get(path);
  const {body: second} = await buyer.client.get(
    `${path}&cursor=${first.nextCursor}`,
  );

  expect([...first.items, ...second.items].map(item => item.message)).toEqual([
    'शनिवार को आऊँ? <b>',
    'Yes',
    'Is it still available?',
  ]);
});

test('refuses a blank message', async () => {
  const {id, seller} = await createListingEnquiry(server);

  const response = await postMessage(seller, id, ' \n');

  expect(response.body.fieldErrors.message.errorCode).toBe('TOO_SMALL');
});

test('returns one message for concurrent repeats', async () => {
  const {id, seller} = await createListingEnquiry(server);
  const body = createMessageBody('Yes');

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() =>
      seller.client.post(`/enquiries/${id}/messages`).send(body).expect(201),
    ),
  );

  expect(new Set(responses.map(response => response.text)).size).toBe(1);
});

test('refuses a used messageId with different text', async () => {
  const {id, buyer, messageId} = await createListingEnquiry(server);

  const response = await buyer.client
    .post(`/enquiries/${id}/messages`)
    .send({messageId, message: 'Different'});

  expect(response.body.errorCode).toBe('ID_CONFLICT');
});

test('refuses a message past the daily limit', async () => {
  const {id, buyer} = await createListingEnquiry(server);
  await exhaustDailyLimits();

  const response = await postMessage(buyer, id);

  expect(response.status).toBe(429);
});

test('accepts the repeat of a stored message past the daily limit', async () => {
  const {id, buyer, messageId} = await createListingEnquiry(server);
  await exhaustDailyLimits();

  const response = await buyer.client
    .post(`/enquiries/${id}/messages`)
    .send({...createMessageBody(), messageId});

  expect(response.status).toBe(201);
});

test('keeps the enquiry open when the listing is sold', async () => {
  const {id, buyer} = await createListingEnquiry(server);
  await server.db.update(listings).set({status: 'sold'});

  const response = await postMessage(buyer, id);

  expect(response.status).toBe(201);
});

test('removes the enquiry with its listing', async () => {
  const {buyer} = await createListingEnquiry(server);
  await server.db.delete(listings);

  const response = await buyer.client.get('/enquiries');

  expect(response.body.items).toEqual([]);
});

test('gives the recipient the fraud signal of a message', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  await postMessage(seller, id, SCAM_MESSAGE);

  const response = await buyer.client.get(`/enquiries/${id}/messages`);

  expect(response.body.items[0].fraudSignal).toBe('advancePayment');
});

test('hides the fraud signal from the sender', async () => {
  const {id, seller} = await createListingEnquiry(server);

  const response = await postMessage(seller, id, SCAM_MESSAGE);

  expect(response.body.fraudSignal).toBeNull();
});
