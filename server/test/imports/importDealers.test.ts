import {beforeEach, expect, test} from 'vitest';
import {cities} from '../../src/db/schema/cities.js';
import {dealers} from '../../src/db/schema/dealers.js';
import {createCityFinder} from '../../src/imports/dealers/createCityFinder.js';
import {createBrand} from '../factories/catalogue.js';
import {createDealer} from '../factories/dealers.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {postCsv} from './postCsv.js';

const server = await setUpTestServer();

const CELLS = {
  Name: 'Nandi Cars',
  Brands: 'Tata',
  'Vehicle type': 'car',
  Address: 'MG Road',
  City: 'Bengaluru',
  Latitude: '12.9756',
  Longitude: '77.6066',
  Phone: '080 2558 0000',
  Hours: '9 am to 6 pm',
  Verified: 'Yes',
};

beforeEach(async () => {
  await createBrand(server, {name: 'Tata'});
  await createBrand(server, {name: 'Kia'});
});

function importRow(cells: object) {
  const row = {...CELLS, ...cells};
  return postCsv(server, 'dealers', [
    Object.keys(row).join(','),
    `"${Object.values(row).join('","')}"`,
  ]);
}

test.each([
  [{Brands: 'tata | KIA'}, {brandNames: ['Kia', 'Tata']}],
  [{Brands: 'Tata, Kia'}, {brandNames: ['Kia', 'Tata']}],
  [{City: 'bangalore'}, {city: 'bengaluru'}],
  [{City: 'Bengaluru, Karnataka'}, {city: 'bengaluru'}],
  [{Latitude: '12,9756° N'}, {lat: 12.9756}],
  [{Longitude: '7.76066E+01'}, {lng: 77.6066}],
  [{Phone: "'+91 80 2558 0000"}, {phone: '+918025580000'}],
  [{'Login phone': '9876543210.0'}, {loginPhone: '+919876543210'}],
  [{Verified: 'FALSE'}, {verified: false}],
])('%j is stored as %j', async (cells, expected) => {
  const {client} = await importRow(cells);

  const {body} = await client.get('/staff/dealers');

  expect(body.items).toMatchObject([expected]);
});

test('name and city identify a dealer, whose login phone is kept', async () => {
  const {id, loginPhone} = await createDealer(server, {
    name: 'NANDI CARS',
    city: 'bengaluru',
  });

  await importRow({});

  expect(await server.db.select().from(dealers)).toMatchObject([
    {id, loginPhone, addressText: 'MG Road', version: 2},
  ]);
});

test.each([
  ['Brands', 'Tata|Tesla', '"Tesla" is not a car brand'],
  ['City', 'Atlantis', 'not in the list of cities'],
  ['Latitude', '77.6066', 'Must be in India'],
  ['Latitude', '12.9756 S', 'Must be one number'],
  ['Phone', '9.18026E+11', 'dropped digits'],
  ['Login phone', '022 2558 0000', 'mobile number'],
  ['Verified', 'maybe', 'yes, no'],
])('%s refuses %s', async (column, text, cause) => {
  const {body} = await importRow({[column]: text});

  expect(body.rowErrors).toEqual([
    {rowNumber: 2, column, message: expect.stringContaining(cause)},
  ]);
  expect(await server.db.$count(dealers)).toBe(0);
});

test('each city is found by its name at its own position', async () => {
  const rows = await server.db.select().from(cities);
  const findCity = createCityFinder(rows);

  expect(rows.map(city => findCity(city.name, city))).toEqual(rows);
});

test('the template imports as it is', async () => {
  const {client} = await createEditor(server);
  const {text} = await client.get('/staff/imports/dealers/template');

  const {body} = await postCsv(server, 'dealers', [text]);

  expect(body).toMatchObject({createdCount: 1, ignoredColumns: []});
});
