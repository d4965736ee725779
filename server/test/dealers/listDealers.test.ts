import {expect, test} from 'vitest';
import {createBrand} from '../factories/catalogue.js';
import {createDealer} from '../factories/dealers.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const KURLA = {name: 'Kurla', city: 'mumbai', lat: 19.07, lng: 72.88};
const BORIVALI = {name: 'Borivali', city: 'mumbai', lat: 19.23, lng: 72.86};
const KOTHRUD = {name: 'Kothrud', city: 'pune', lat: 18.51, lng: 73.81};
const SAKET = {name: 'Saket', city: 'delhi', lat: 28.52, lng: 77.21};

async function fetchPage(query: object) {
  const response = await server.guest.get('/dealers').query(query).expect(200);
  return response.body;
}

async function fetchDealerNames(query: object) {
  return (await fetchPage(query)).items.map(dealer => dealer.name);
}

async function createDealers(...valueSets: object[]) {
  for (const values of valueSets) {
    await createDealer(server, values);
  }
}

test('lists the dealers of a city, nearest to its centre first', async () => {
  await createDealers(BORIVALI, KOTHRUD, KURLA);

  expect(await fetchDealerNames({city: 'mumbai'})).toEqual([
    'Kurla',
    'Borivali',
  ]);
});

test('sorts by distance from near, across cities', async () => {
  await createDealers(KOTHRUD, KURLA, BORIVALI);

  expect(await fetchDealerNames({near: '19.25,72.85'})).toEqual([
    'Borivali',
    'Kurla',
    'Kothrud',
  ]);
});

test('omits unverified dealers', async () => {
  await createDealers({...KURLA, verified: false});

  expect(await fetchDealerNames({})).toEqual([]);
});

test('never returns loginPhone', async () => {
  await createDealers({name: 'Kurla', loginPhone: '+919812345678'});

  const page = await fetchPage({});

  expect(page.items).toHaveLength(1);
  expect(JSON.stringify(page)).not.toContain('9812345678');
});

test('filters by one of the brands that a dealer sells', async () => {
  const tata = await createBrand(server, {name: 'Tata'});
  const kia = await createBrand(server, {name: 'Kia'});
  await createDealers({...KURLA, brandIds: [tata.id, kia.id]}, BORIVALI);

  const page = await fetchPage({brandId: kia.id});

  expect(page.items).toMatchObject([
    {name: 'Kurla', brandNames: ['Kia', 'Tata']},
  ]);
});

test('filters by vehicle type', async () => {
  await createDealers({...KURLA, vehicleType: 'bike'}, BORIVALI);

  expect(await fetchDealerNames({vehicleType: 'bike'})).toEqual(['Kurla']);
});

test('filters by bounding box, its edges included', async () => {
  await createDealers(KURLA, BORIVALI, KOTHRUD);

  expect(await fetchDealerNames({bbox: '72.88,19,74,19.07'})).toEqual([
    'Kurla',
  ]);
});

test('pages through dealers at one position without repeats', async () => {
  await createDealers(...['A', 'B', 'C'].map(name => ({...KURLA, name})));
  const firstPage = await fetchPage({city: 'mumbai', limit: 2});

  const lastPage = await fetchPage({
    city: 'mumbai',
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  const names = [...firstPage.items, ...lastPage.items].map(({name}) => name);
  expect(names.sort()).toEqual(['A', 'B', 'C']);
  expect(lastPage.nextCursor).toBeNull();
});

test('names the nearest city with a matching dealer when a city has none', async () => {
  await createDealers(
    KURLA,
    {...KOTHRUD, vehicleType: 'bike'},
    {...SAKET, vehicleType: 'bike'},
  );

  expect(await fetchPage({city: 'mumbai', vehicleType: 'bike'})).toEqual({
    items: [],
    nextCursor: null,
    nearestCity: 'pune',
  });
});

test('names no nearest city when no dealer matches anywhere', async () => {
  expect(await fetchPage({city: 'mumbai'})).toMatchObject({nearestCity: null});
});

test.each([
  {city: 'atlantis'},
  {brandId: 'tata'},
  {near: '19'},
  {near: '19,'},
  {near: '91,72'},
  {bbox: '72,19,73,NaN'},
  {bbox: '73,19,72,20'},
  {cursor: 'next'},
])('rejects the query %o', async query => {
  await server.guest.get('/dealers').query(query).expect(422);
});

test('accepts a position at the antipode of a dealer', async () => {
  await createDealers(KURLA);

  expect(await fetchDealerNames({near: '-19.07,-107.12'})).toEqual(['Kurla']);
});
