import {expect, test} from 'vitest';
import {brands, variants} from '../../src/db/schema/catalogue.js';
import {
  createBrand,
  createModel,
  createVariant,
} from '../factories/catalogue.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {postCsv} from './postCsv.js';

const server = await setUpTestServer();

const HEADER =
  'Brand,Model,Vehicle type,Body type,Variant,Fuel,Transmission,Ex-showroom price';
const ROW = 'Tata,Nexon,car,suv,Smart,petrol,manual,549000';

function importLines(...lines: string[]) {
  return postCsv(server, 'variants', lines);
}

async function createStoredVariant(values = {}) {
  const {id: brandId} = await createBrand(server, {name: 'Tata'});
  const {id: modelId} = await createModel(server, {brandId, name: 'Nexon'});
  return createVariant(server, {modelId, name: 'Smart', ...values});
}

test('a missing brand and model are created, the model as launched', async () => {
  await importLines(HEADER, ROW);

  const {body} = await server.guest.get('/models');

  expect(body.items).toMatchObject([
    {brandName: 'Tata', name: 'Nexon', status: 'launched', priceMin: 549_000},
  ]);
});

test('a file as people save it has the same values as a clean one', async () => {
  await importLines(
    '\uFEFFPrice list;;',
    '',
    `${HEADER.toUpperCase().replaceAll(',', ';')};Engine (cc);Motor kW;Engine: Power （bhp）;Safety: Airbags`,
    ';;;',
    ' Tata ;Nexon;Car;SUV;Smart;PETROL;AMT;Rs. 5.49 Lakh;1,199 cc;N/A;118,3 BHP;6.0',
  );

  expect(await server.db.select().from(variants)).toMatchObject([
    {
      transmission: 'automatic',
      exShowroomPrice: 549_000,
      engineCc: 1199,
      motorKw: null,
      specs: {
        Engine: [{label: 'Power', value: '118.3', unit: 'bhp'}],
        Safety: [{label: 'Airbags', value: '6', unit: ''}],
      },
    },
  ]);
});

test('an update keeps what the file has no value for', async () => {
  const torque = {label: 'Torque', value: '170', unit: 'Nm'};
  const stored = await createStoredVariant({
    seatCount: 5,
    specs: {Engine: [{label: 'Power', value: '110', unit: 'bhp'}, torque]},
  });

  await importLines(
    `${HEADER},Engine cc,ENGINE: POWER (BHP)`,
    `${ROW.toUpperCase()},,118`,
  );

  expect(await server.db.select().from(variants)).toEqual([
    {
      ...stored,
      exShowroomPrice: 549_000,
      specs: {Engine: [{label: 'Power', value: '118', unit: 'bhp'}, torque]},
      version: 2,
    },
  ]);
});

test('a spec in another unit than its heading keeps its own', async () => {
  await importLines(`${HEADER},Engine: Power (bhp)`, `${ROW},88 kW`);

  const [{specs}] = await server.db.select().from(variants);

  expect(specs.Engine).toEqual([{label: 'Power', value: '88', unit: 'kW'}]);
});

test('a dry run lists the changes and saves nothing', async () => {
  const stored = await createStoredVariant({exShowroomPrice: 500_000});

  const {body, client} = await postCsv(server, 'variants?dryRun=true', [
    `${HEADER},Remarks`,
    ROW,
    ROW.replace('Smart', 'Smart+'),
  ]);

  expect(body).toMatchObject({
    createdCount: 1,
    updatedCount: 1,
    ignoredColumns: ['Remarks'],
    changes: [
      {fields: [{name: 'Ex-showroom price', from: '500000', to: '549000'}]},
      {action: 'create', label: 'Tata Nexon Smart+ (petrol, manual)'},
    ],
  });
  expect(await server.db.select().from(variants)).toEqual([stored]);
  await client.get('/staff/audit-entries').expect({items: [], totalCount: 0});
});

test.each([
  ['Fuel', 'Kia,Sonet,car,suv,HTE,steam,manual,799000', 'Must be one of'],
  ['Body type', 'Kia,Sonet,car,scooter,HTE,petrol,manual,799000', 'For a car'],
  ['Ex-showroom price', 'Kia,Sonet,car,suv,HTE,petrol,manual,7.99', 'Lakh'],
  ['Ex-showroom price', 'Kia,Sonet,car,suv,HTE,petrol,manual,8', 'Lakh'],
  ['Variant', ROW.replace('549000', '559000'), 'Row 2 has the same record'],
  ['Body type', 'Tata,Nexon,car,muv,Pure,petrol,manual,799000', 'Row 2 gives'],
])('a bad %s imports nothing: %s', async (column, line, cause) => {
  const {status, body} = await importLines(HEADER, ROW, line);

  expect(status).toBe(422);
  expect(body.rowErrors).toEqual([
    {rowNumber: 3, column, message: expect.stringContaining(cause)},
  ]);
  expect(await server.db.$count(brands)).toBe(0);
});

test('a missing column is named', async () => {
  const {body} = await importLines(HEADER.replace('Fuel,', ''), ROW);

  expect(body.message).toContain('Row 1, Fuel: The column is missing');
});

test('concurrent imports of one file create each record once', async () => {
  const responses = await Promise.all([
    importLines(HEADER, ROW),
    importLines(HEADER, ROW),
  ]);

  expect(responses.map(({body}) => body.createdCount).sort()).toEqual([0, 1]);
});

test('5,000 rows are imported with one audit entry', async () => {
  const lines = Array.from({length: 5_000}, (_, index) =>
    ROW.replace('Smart', `Trim ${index}`),
  );

  const {client} = await importLines(HEADER, ...lines);

  expect(await server.db.$count(variants)).toBe(5_000);
  const {body} = await client.get('/staff/audit-entries');
  expect(body.items).toMatchObject([{changes: {createdCount: {to: 5_000}}}]);
});

test('a file over 5 MB is refused', async () => {
  const {status} = await importLines(HEADER, ROW.padEnd(5 * 1024 * 1024));

  expect(status).toBe(413);
});

test('the template imports as it is', async () => {
  const {client} = await createEditor(server);
  const {text} = await client.get('/staff/imports/variants/template');

  const {body} = await importLines(text);

  expect(body).toMatchObject({createdCount: 1, ignoredColumns: []});
});

test("the specifications fill the figures on a model's card", async () => {
  await importLines(
    `${HEADER},Size: Seating capacity,Economy: ARAI mileage (km/l),Battery: Claimed range (km)`,
    `${ROW},5,17.4,465`,
  );

  expect(await server.db.select().from(variants)).toMatchObject([
    {seatCount: 5, mileageKmpl: 17.4, rangeKm: 465},
  ]);
});

test('a specification that is no valid figure keeps the stored one', async () => {
  await createStoredVariant({seatCount: 5, mileageKmpl: 17});

  await importLines(
    `${HEADER},Size: Seats,Economy: Mileage (kmpl)`,
    `${ROW},6 or 7,40 mpg`,
  );

  expect(await server.db.select().from(variants)).toMatchObject([
    {seatCount: 5, mileageKmpl: 17},
  ]);
});
