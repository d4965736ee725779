import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {DAY_MS} from '../../src/calendar.js';
import {models} from '../../src/db/schema/catalogue.js';
import {createModel} from '../factories/catalogue.js';
import {createListing} from '../factories/listings.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function fetchIds(query: object) {
  const response = await server.guest.get('/listings').query(query).expect(200);
  return response.body.items.map((item: {id: string}) => item.id);
}

async function fetchAllPages(query: object) {
  const items = [];
  let cursor;
  do {
    const {body} = await server.guest
      .get('/listings')
      .query({...query, cursor, limit: 2})
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor as string | null;
  } while (cursor);
  return items;
}

test('names the brand and model of a listing', async () => {
  const model = await createModel(server, {name: 'Swift'});
  const listing = await createListing(server, {modelId: model.id});

  const response = await server.guest.get('/listings?vehicleType=car');

  expect(response.body.items).toMatchObject([
    {
      brandName: expect.stringMatching(/^Brand/),
      modelName: 'Swift',
      coverUrl: listing.photoUrls[0],
      photoCount: 1,
    },
  ]);
});

test('shows the new name of a model in the next request', async () => {
  const model = await createModel(server, {name: 'Swift'});
  await createListing(server, {modelId: model.id});
  await fetchIds({});

  await server.db
    .update(models)
    .set({name: 'Dzire'})
    .where(eq(models.id, model.id));

  const response = await server.guest.get('/listings');
  expect(response.body.items).toMatchObject([{modelName: 'Dzire'}]);
});

test('shows the names that a seller typed', async () => {
  await createListing(server, {
    brandId: null,
    modelId: null,
    customBrandName: 'Premier',
    customModelName: 'Padmini',
  });

  const response = await server.guest.get('/listings');

  expect(response.body.items).toMatchObject([
    {brandName: 'Premier', modelName: 'Padmini'},
  ]);
});

test.each(['pending', 'rejected', 'sold', 'expired'] as const)(
  'omits a %s listing',
  async status => {
    await createListing(server, {status});

    expect(await fetchIds({})).toEqual([]);
  },
);

test('omits a listing past its expiry before the expiry job runs', async () => {
  await createListing(server);
  server.clock.advanceTime(60 * DAY_MS);

  expect(await fetchIds({})).toEqual([]);
});

test.each([
  [{vehicleType: 'car'}, {vehicleType: 'bike'}],
  [{city: 'pune'}, {city: 'delhi'}],
  [{fuel: 'petrol'}, {fuel: 'diesel'}],
  [{transmission: 'manual'}, {transmission: 'automatic'}],
  [{priceMin: 485_000}, {price: 484_999}],
  [{priceMax: 485_000}, {price: 485_001}],
  [{yearMin: 2019}, {year: 2018}],
  [{yearMax: 2019}, {year: 2020}],
  [{kmMax: 42_000}, {kmDriven: 42_001}],
] as const)('filter %o excludes a listing with %o', async (query, values) => {
  const matchingListing = await createListing(server);
  await createListing(server, values);

  expect(await fetchIds(query)).toEqual([matchingListing.id]);
});

test.each(['brandId', 'modelId'] as const)('filters by %s', async name => {
  const listing = await createListing(server);
  await createListing(server);

  expect(await fetchIds({[name]: listing[name]})).toEqual([listing.id]);
});

test.each([
  ['newest', 'year', [2014, 2013, 2012, 2011, 2010]],
  ['priceAsc', 'price', [5_000, 6_000, 6_000, 6_000, 9_000]],
  ['priceDesc', 'price', [9_000, 6_000, 6_000, 6_000, 5_000]],
  ['kmAsc', 'kmDriven', [0, 0, 0, 1, 1]],
])(
  'sort %s pages through cars and bikes without a gap or a repeat',
  async (sort, fieldName, expectedValues) => {
    for (const [index, price] of [
      6_000, 9_000, 6_000, 5_000, 6_000,
    ].entries()) {
      server.clock.advanceTime(1);
      await createListing(server, {
        price,
        year: 2010 + index,
        kmDriven: index % 2,
        vehicleType: index < 3 ? 'car' : 'bike',
      });
    }

    const items = await fetchAllPages({sort});

    expect(items.map(item => item[fieldName])).toEqual(expectedValues);
    expect(new Set(items.map(item => item.id)).size).toBe(5);
  },
);

test.each(['cursor=x', 'priceMin=1e99', 'sort=random', 'city=%00'])(
  'rejects the query %s',
  async query => {
    await server.guest.get(`/listings?${query}`).expect(422);
  },
);

test('reports statuses of public listings only', async () => {
  const sold = await createListing(server, {status: 'sold'});
  const pending = await createListing(server, {status: 'pending'});

  const response = await server.guest.get(
    `/listings/statuses?ids=${sold.id},${pending.id}`,
  );

  expect(response.body.items).toEqual([
    {id: sold.id, status: 'sold', price: sold.price},
  ]);
});

test.each(['priceMax', 'kmMax', 'city', 'sort'])(
  'ignores an empty %s parameter',
  async name => {
    const listing = await createListing(server);

    expect(await fetchIds({[name]: ''})).toEqual([listing.id]);
  },
);
