import {expect, test} from 'vitest';
import {listings} from '../../src/db/schema/listings.js';
import {
  createDealerEnquiry,
  createListingEnquiry,
  postMessage,
} from '../factories/enquiries.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function runJobsAndGetRecipients() {
  await server.runQueuedJobs();
  return server.smsSender.sentMessages.map(sms => sms.phone);
}

test('delays the SMS by two minutes', async () => {
  await createListingEnquiry(server);

  const {rows} = await server.db.$client.query(
    'SELECT extract(epoch FROM start_after - created_on)::int AS delay FROM pgboss.job',
  );

  expect(rows).toEqual([{delay: 120}]);
});

test('sends the seller one SMS for a new enquiry', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  await postMessage(buyer, id);

  expect(await runJobsAndGetRecipients()).toEqual([seller.phone]);
});

test('sends the buyer one SMS for the first reply', async () => {
  const {id, buyer, seller} = await createListingEnquiry(server);
  await postMessage(seller, id);
  await postMessage(seller, id);

  expect(await runJobsAndGetRecipients()).toEqual([buyer.phone]);
});

test("sends the console's link to a dealer's login phone", async () => {
  const {dealer} = await createDealerEnquiry(server);

  await server.runQueuedJobs();

  expect(server.smsSender.sentMessages).toMatchObject([
    {phone: dealer.loginPhone, text: expect.stringContaining('/console')},
  ]);
});

test.each(['mark-read', 'block'])('sends nothing after %s', async action => {
  const {id, seller} = await createListingEnquiry(server);
  await seller.client.post(`/enquiries/${id}/${action}`);

  expect(await runJobsAndGetRecipients()).toEqual([]);
});

test('sends nothing once the listing is deleted', async () => {
  await createListingEnquiry(server);
  await server.db.delete(listings);

  expect(await runJobsAndGetRecipients()).toEqual([]);
});
