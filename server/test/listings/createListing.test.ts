import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createModel, createVariant} from '../factories/catalogue.js';
import {createListingBody, createUpload} from '../factories/listings.js';
import {createSignedInUser, createUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createSellerWithDraft() {
  const seller = await createSignedInUser(server);
  const body = await createListingBody(server, seller.id);
  const publishListing = (changes = {}) =>
    seller.client.post('/listings').send({...body, ...changes});
  return {seller, body, publishListing};
}

test('a guest cannot publish', async () => {
  const {body} = await createSellerWithDraft();

  await server.guest.post('/listings').send(body).expect(401);
});

test('a published listing is pending and chat-only', async () => {
  const {body, publishListing} = await createSellerWithDraft();

  const response = await publishListing({status: 'live'}).expect(201);

  expect(response.body).toMatchObject({
    ...body,
    status: 'pending',
    contactPreference: 'chatOnly',
  });
});

test('concurrent repeats create one listing', async () => {
  const {seller, publishListing} = await createSellerWithDraft();

  await Promise.all(
    Array.from({length: 12}, () => publishListing().expect(201)),
  );

  expect((await seller.client.get('/me/listings')).body.items).toHaveLength(1);
});

test('refuses a repeated id with other content', async () => {
  const {publishListing} = await createSellerWithDraft();
  await publishListing();

  const response = await publishListing({price: 9_000});

  expect(response.body.errorCode).toBe('ID_CONFLICT');
});

test("refuses the id of another seller's listing", async () => {
  const {body, publishListing} = await createSellerWithDraft();
  await publishListing();
  const otherUser = await createSignedInUser(server);

  await otherUser.client.post('/listings').send(body).expect(409);
});

test.each([
  ['year', 1979],
  ['year', 2050],
  ['kmDriven', -1],
  ['kmDriven', 1_000_000],
  ['owners', 6],
  ['price', 4_999],
  ['price', 50_000_001],
  ['city', 'atlantis'],
  ['description', 'a'.repeat(1_001)],
  ['description', 'a\0'],
  ['photoUrls', []],
  ['photoUrls', ['https://example.com/photo.jpg']],
  ['brandId', null],
  ['brandId', randomUUID()],
  ['modelId', randomUUID()],
  ['customModelName', 'Named as well as chosen'],
])('reports an invalid %s under its field (%#)', async (fieldName, value) => {
  const {publishListing} = await createSellerWithDraft();

  const response = await publishListing({[fieldName]: value}).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
});

test('the current year starts at midnight in India', async () => {
  server.clock.setTime('2030-12-31T18:30:00Z');
  const {publishListing} = await createSellerWithDraft();

  await publishListing({year: 2031}).expect(201);
});

test.each([
  ['discontinued', 201],
  ['upcoming', 422],
] as const)('a model that is %s gives %i', async (status, expectedStatus) => {
  const {publishListing} = await createSellerWithDraft();
  const model = await createModel(server, {status});

  await publishListing({brandId: model.brandId, modelId: model.id}).expect(
    expectedStatus,
  );
});

test('refuses a variant of another model', async () => {
  const {publishListing} = await createSellerWithDraft();
  const variant = await createVariant(server);

  const response = await publishListing({variantId: variant.id});

  expect(response.body.fieldErrors).toHaveProperty('variantId');
});

test('accepts typed names in place of catalogue ids', async () => {
  const {publishListing} = await createSellerWithDraft();

  const response = await publishListing({
    brandId: undefined,
    modelId: undefined,
    customBrandName: ' Premier ',
    customModelName: 'Padmini',
  });

  expect(response.body).toMatchObject({
    brandName: 'Premier',
    modelName: 'Padmini',
  });
});

test("refuses another user's photo", async () => {
  const {publishListing} = await createSellerWithDraft();
  const url = await createUpload(server, (await createUser(server)).id);

  const response = await publishListing({photoUrls: [url]});

  expect(response.body.fieldErrors.photoUrls.errorCode).toBe('NOT_FOUND');
});

test('refuses the 51st listing of a day', async () => {
  const {publishListing} = await createSellerWithDraft();
  await Promise.all(
    Array.from({length: 50}, () =>
      publishListing({id: randomUUID()}).expect(201),
    ),
  );

  await publishListing().expect(429);
});
