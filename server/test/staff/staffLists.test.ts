import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createBrand, createModel} from '../factories/catalogue.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function listNames(path: string) {
  const {client} = await createEditor(server);
  const {body} = await client.get(path).expect(200);
  return {names: body.items.map(item => item.name), count: body.totalCount};
}

test('a page follows sort, order and offset, and counts every match', async () => {
  for (const name of ['Kia', 'Tata', 'Honda', 'Skoda']) {
    await createBrand(server, {name});
  }

  const page = await listNames(
    '/staff/brands?sort=name&order=desc&offset=1&limit=2',
  );

  expect(page).toEqual({names: ['Skoda', 'Kia'], count: 4});
});

test.each([
  {rowCount: 10_000, totalCount: 10_000},
  {rowCount: 10_001, totalCount: null},
])('$rowCount matches have totalCount $totalCount', async testCase => {
  await server.db.execute(sql`
    INSERT INTO feedback (text, app_version)
    SELECT 'Add tractors', '1.0' FROM generate_series(1, ${testCase.rowCount})`);

  const {count} = await listNames('/staff/feedback');

  expect(count).toBe(testCase.totalCount);
});

test('a filter narrows the items and the count', async () => {
  await createBrand(server, {name: 'Kia'});
  await createBrand(server, {name: 'Bajaj', vehicleType: 'bike'});

  const page = await listNames('/staff/brands?vehicleType=bike');

  expect(page).toEqual({names: ['Bajaj'], count: 1});
});

test('q matches its words in any order and letter case', async () => {
  const {id: brandId} = await createBrand(server, {name: 'Tata'});
  await createModel(server, {brandId, name: 'Nexon'});
  await createModel(server, {brandId, name: 'Punch'});

  const {names} = await listNames('/staff/models?q=NEX+tata');

  expect(names).toEqual(['Nexon']);
});

test('q has no wildcards', async () => {
  await createBrand(server);

  const {count} = await listNames('/staff/brands?q=%25');

  expect(count).toBe(0);
});

test('an unknown sort field is refused', async () => {
  const {client} = await createEditor(server);

  await client.get('/staff/brands?sort=constructor').expect(422);
});
