import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {expect, it} from 'vitest';
import {cities} from '../../src/db/schema/cities.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

it('migrates exactly the cities of data/cities.csv', async () => {
  const stateNames = new Map(
    readCsv('states.csv').map(state => [state.code, state.name]),
  );
  const expectedRows = readCsv('cities.csv').map(city => ({
    id: city.id,
    name: city.name,
    stateCode: city.stateCode,
    stateName: stateNames.get(city.stateCode),
    lat: Number(city.latitude),
    lng: Number(city.longitude),
    population: Number(city.population),
    insuranceZone: city.insuranceZone,
    aliases: city.aliases ? city.aliases.split('|') : [],
  }));

  const rows = await server.db.select().from(cities);

  expect(indexById(rows)).toEqual(indexById(expectedRows));
});

function readCsv(fileName: string) {
  const fileUrl = new URL(`../../data/${fileName}`, import.meta.url);
  return parse<Record<string, string>>(readFileSync(fileUrl), {columns: true});
}

function indexById(rows: Array<{id: string}>) {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}
