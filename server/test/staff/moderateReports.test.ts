import {expect, test} from 'vitest';
import {reviews} from '../../src/db/schema/reviews.js';
import {createModel} from '../factories/catalogue.js';
import {createListingEnquiry} from '../factories/enquiries.js';
import {createListing} from '../factories/listings.js';
import {
  createEditor,
  createSignedInUser,
  createUser,
} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

/** Reports the target, and returns the report as an editor lists it. */
async function createReport(
  targetType: string,
  targetId: string,
  reporter?: Awaited<ReturnType<typeof createSignedInUser>>,
) {
  await (reporter ?? (await createSignedInUser(server))).client
    .post('/reports')
    .send({targetType, targetId, reason: 'fraud'});
  const {client} = await createEditor(server);
  const {body} = await client.get('/staff/reports').query({targetId});
  const [report] = body.items;
  return {client, report, path: `/staff/reports/${report.id}`};
}

test('a report shows its target and author', async () => {
  const listing = await createListing(server);

  const {report} = await createReport('listing', listing.id);

  expect(report).toMatchObject({
    targetText: expect.stringContaining(listing.description),
    targetPhotoUrls: listing.photoUrls,
    isTargetDeleted: false,
    authorId: listing.sellerId,
    isAuthorSuspended: false,
  });
});

test('removing a listing hides it and closes all its reports', async () => {
  const listing = await createListing(server);
  await createReport('listing', listing.id);
  const {client, path} = await createReport('listing', listing.id);

  await client.post(`${path}/remove`).expect(200);

  await server.guest.get(`/listings/${listing.id}`).expect(404);
  const {body} = await client.get('/staff/reports?status=removed');
  expect(body.totalCount).toBe(2);
});

test('removing a review deletes it', async () => {
  const [review] = await server.db
    .insert(reviews)
    .values({
      modelId: (await createModel(server)).id,
      userId: (await createUser(server)).id,
      stars: 1,
      text: 'Call me for a discount',
    })
    .returning();
  const {client, path} = await createReport('review', review.id);

  await client.post(`${path}/remove`).expect(200);

  const {body} = await server.guest.get(`/models/${review.modelId}`);
  expect(body.reviewSummary.reviewCount).toBe(0);
});

test('removing a message empties and flags it', async () => {
  const {id, messageId, seller} = await createListingEnquiry(server);
  const {client, path} = await createReport('message', messageId, seller);

  await client.post(`${path}/remove`).expect(200);

  const {body} = await seller.client.get(`/enquiries/${id}/messages`);
  expect(body.items).toMatchObject([{message: '', isRemoved: true}]);
});

test('the inbox flags a removed last message', async () => {
  const {messageId, seller} = await createListingEnquiry(server);
  const {client, path} = await createReport('message', messageId, seller);

  await client.post(`${path}/remove`).expect(200);

  const {body} = await seller.client.get('/enquiries');
  expect(body.items).toMatchObject([
    {lastMessage: {message: '', isRemoved: true}},
  ]);
});

test('a removed message cannot be reported', async () => {
  const {messageId, seller} = await createListingEnquiry(server);
  const {client, path} = await createReport('message', messageId, seller);
  await client.post(`${path}/remove`).expect(200);

  await seller.client
    .post('/reports')
    .send({targetType: 'message', targetId: messageId, reason: 'spam'})
    .expect(404);
});

test('dismissing a report keeps the content', async () => {
  const listing = await createListing(server);
  const {client, path} = await createReport('listing', listing.id);

  const {body} = await client.post(`${path}/dismiss`);

  expect(body.status).toBe('dismissed');
  await server.guest.get(`/listings/${listing.id}`).expect(200);
});

test('of two concurrent decisions, only one is applied', async () => {
  const listing = await createListing(server);
  const {client, path} = await createReport('listing', listing.id);

  const responses = await Promise.all([
    client.post(`${path}/remove`),
    client.post(`${path}/dismiss`),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});
