import {expect, test} from 'vitest';
import {createVariant} from '../factories/catalogue.js';
import {createOwnListing, createUpload} from '../factories/listings.js';
import {createUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test.each(['live', 'rejected', 'expired'] as const)(
  'an edit makes a %s listing pending and private',
  async status => {
    const {client, path} = await createOwnListing(server, {status});

    const response = await client.patch(path).send({price: 450_000});

    expect(response.body).toMatchObject({status: 'pending', price: 450_000});
    await server.guest.get(path).expect(404);
  },
);

test('saving with no change keeps the listing live', async () => {
  const {client, path, listing} = await createOwnListing(server);

  const response = await client
    .patch(path)
    .send({price: listing.price, photoUrls: listing.photoUrls});

  expect(response.body.status).toBe('live');
});

test('keeps the fields that an edit omits', async () => {
  const values = {
    description: 'New tyres',
    contactPreference: 'chatAndCall',
  } as const;
  const {client, path} = await createOwnListing(server, values);

  const response = await client.patch(path).send({owners: 2});

  expect(response.body).toMatchObject(values);
});

test('a typed model name replaces the model and its variant', async () => {
  const {id: variantId, modelId} = await createVariant(server);
  const {client, path} = await createOwnListing(server, {modelId, variantId});

  const response = await client.patch(path).send({customModelName: 'Zen'});

  expect(response.body).toMatchObject({
    modelName: 'Zen',
    modelId: null,
    variantId: null,
  });
});

test('a sold listing cannot be edited', async () => {
  const {client, path} = await createOwnListing(server, {status: 'sold'});

  await client.patch(path).send({price: 450_000}).expect(409);
});

test('an invalid edit leaves the listing live', async () => {
  const {client, path} = await createOwnListing(server);

  await client.patch(path).send({year: 2050}).expect(422);

  expect((await server.guest.get(path)).body.status).toBe('live');
});

test("an edit cannot add another user's photo", async () => {
  const {client, path} = await createOwnListing(server);
  const url = await createUpload(server, (await createUser(server)).id);

  await client
    .patch(path)
    .send({photoUrls: [url]})
    .expect(422);
});

test('concurrent edits of different fields are both kept', async () => {
  const {client, path} = await createOwnListing(server);

  await Promise.all([
    client.patch(path).send({price: 450_000}),
    client.patch(path).send({owners: 3}),
  ]);

  expect((await client.get(path)).body).toMatchObject({
    price: 450_000,
    owners: 3,
  });
});
