import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {DAY_MS} from '../../src/calendar.js';
import {countModelViewersJob} from '../../src/catalogue/countModelViewersJob.js';
import {getModelViewRecorder} from '../../src/catalogue/modelViewRecorder.js';
import {variants} from '../../src/db/schema/catalogue.js';
import {createModel, createVariant} from '../factories/catalogue.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function viewModel(modelId: string, installationId: string) {
  await server.guest
    .get(`/models/${modelId}`)
    .set('X-Installation-Id', installationId);
  await getModelViewRecorder(server.context).flushViews();
}

async function fetchMostPopularName() {
  await countModelViewersJob.handler(server.context, {});
  const response = await server.guest.get('/models');
  return response.body.items[0].name;
}

test('lists variants from the cheapest', async () => {
  const {id: modelId} = await createModel(server);
  await createVariant(server, {
    modelId,
    name: 'SX',
    exShowroomPrice: 1_500_000,
  });
  await createVariant(server, {modelId, name: 'E', exShowroomPrice: 1_073_000});

  const response = await server.guest.get(`/models/${modelId}`);

  expect(response.body.variants).toMatchObject([{name: 'E'}, {name: 'SX'}]);
});

test("keeps specification groups in the editor's order", async () => {
  const specs = {'Engine and gearbox': [], Safety: [], Dimensions: []};
  const {modelId} = await createVariant(server, {specs});

  const response = await server.guest.get(`/models/${modelId}`);

  expect(Object.keys(response.body.variants[0].specs)).toEqual(
    Object.keys(specs),
  );
});

test('orders similar models by closeness in price', async () => {
  const {modelId} = await createVariant(server, {exShowroomPrice: 1_000_000});
  const distantPriceVariant = await createVariant(server, {
    exShowroomPrice: 3_000_000,
  });
  const closePriceVariant = await createVariant(server, {
    exShowroomPrice: 900_000,
  });

  const response = await server.guest.get(`/models/${modelId}`);

  expect(response.body.similarModels).toMatchObject([
    {id: closePriceVariant.modelId},
    {id: distantPriceVariant.modelId},
  ]);
});

test('shows a price that another process has changed', async () => {
  const {modelId} = await createVariant(server, {exShowroomPrice: 1_000_000});
  const fetchPrice = async () =>
    (await server.guest.get(`/models/${modelId}`)).body.priceMin;
  await fetchPrice();

  await server.db.update(variants).set({exShowroomPrice: 900_000});
  // The one-second cache expires.
  server.context.responseCache.clear();

  expect(await fetchPrice()).toBe(900_000);
});

test.each([randomUUID(), 'not-a-uuid'])('answers 404 for id %s', async id => {
  const response = await server.guest.get(`/models/${id}`).expect(404);

  expect(response.body.errorCode).toBe('NOT_FOUND');
});

test('ranks by distinct viewers, not by views', async () => {
  const refreshed = await createModel(server, {
    name: 'Refreshed',
    editorRating: 9,
  });
  const popular = await createModel(server, {name: 'Popular'});
  for (const installationId of ['a', 'a', 'a']) {
    await viewModel(refreshed.id, installationId);
  }
  for (const installationId of ['a', 'b']) {
    await viewModel(popular.id, installationId);
  }

  expect(await fetchMostPopularName()).toBe('Popular');
});

test('stops counting a viewer after 7 days', async () => {
  await createModel(server, {name: 'Rated', editorRating: 9});
  await viewModel((await createModel(server, {name: 'Viewed'})).id, 'a');

  server.clock.advanceTime(7 * DAY_MS);

  expect(await fetchMostPopularName()).toBe('Rated');
});
