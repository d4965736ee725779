import {expect, test} from 'vitest';
import {createModel, createVariant} from '../factories/catalogue.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function fetchModelNames(query: object) {
  const response = await server.guest.get('/models').query(query).expect(200);
  return response.body.items.map(model => model.name);
}

async function createPricedModel(name: string, exShowroomPrice: number) {
  const model = await createModel(server, {name});
  await createVariant(server, {modelId: model.id, exShowroomPrice});
  return model;
}

test('derives the price range from the variants', async () => {
  const model = await createPricedModel('Creta', 1_073_000);
  await createVariant(server, {modelId: model.id, exShowroomPrice: 2_020_000});

  const response = await server.guest.get('/models');

  expect(response.body.items).toMatchObject([
    {priceMin: 1_073_000, priceMax: 2_020_000},
  ]);
});

test('omits discontinued models unless status asks for them', async () => {
  await createModel(server, {name: 'Polo', status: 'discontinued'});

  expect(await fetchModelNames({})).toEqual([]);
  expect(await fetchModelNames({status: 'discontinued'})).toEqual(['Polo']);
});

test('accepts several values of one filter', async () => {
  await createModel(server, {name: 'Creta', bodyType: 'suv', viewerCount: 2});
  await createModel(server, {name: 'City', bodyType: 'sedan', viewerCount: 1});
  await createModel(server, {name: 'Swift', bodyType: 'hatchback'});

  expect(await fetchModelNames({bodyType: 'suv,sedan'})).toEqual([
    'Creta',
    'City',
  ]);
});

test('requires one variant to match both the fuel and the budget', async () => {
  const model = await createPricedModel('Nexon', 750_000);
  await createVariant(server, {
    modelId: model.id,
    fuel: 'diesel',
    exShowroomPrice: 1_200_000,
  });

  expect(await fetchModelNames({fuel: 'diesel', priceMax: 1_000_000})).toEqual(
    [],
  );
});

test('matches an upcoming model by its expected price range', async () => {
  await createModel(server, {
    name: 'Sierra',
    status: 'upcoming',
    expectedPriceMin: 1_400_000,
    expectedPriceMax: 2_200_000,
  });

  expect(await fetchModelNames({priceMin: 2_000_000})).toEqual(['Sierra']);
});

test('breaks a tie in popularity by editor rating', async () => {
  await createModel(server, {name: 'Second', viewerCount: 5, editorRating: 9});
  await createModel(server, {name: 'Third', viewerCount: 5, editorRating: 7.5});
  await createModel(server, {name: 'First', viewerCount: 6, editorRating: 5});

  expect(await fetchModelNames({})).toEqual(['First', 'Second', 'Third']);
});

test('sorts a model with no price last', async () => {
  await createModel(server, {name: 'Unpriced'});
  await createPricedModel('Fortuner', 3_400_000);
  await createPricedModel('Swift', 580_000);

  expect(await fetchModelNames({sort: 'priceAsc'})).toEqual([
    'Swift',
    'Fortuner',
    'Unpriced',
  ]);
});

test.each(['popular', 'priceAsc', 'priceDesc', 'rating', 'launchDate'])(
  'pages through equal %s keys without a gap or a repeat',
  async sort => {
    const expectedNames = ['A', 'B', 'C', 'D', 'E'];
    await Promise.all(
      expectedNames.map(name => createPricedModel(name, 500_000)),
    );

    const names = [];
    let cursor = '';
    do {
      const {body} = await server.guest
        .get('/models')
        .query({sort, limit: 2, cursor});
      names.push(...body.items.map(model => model.name));
      cursor = body.nextCursor;
    } while (cursor);

    expect(names.toSorted()).toEqual(expectedNames);
  },
);

test.each([
  ['limit', '51'],
  ['priceMax', '1e30'],
  ['brandId', 'not-a-uuid'],
  ['cursor', 'abc\0'],
])('rejects %s=%j with a field error', async (name, value) => {
  const response = await server.guest
    .get('/models')
    .query({[name]: value})
    .expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([name]);
});
