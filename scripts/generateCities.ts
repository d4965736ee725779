// Writes the app's city and state lists from the server's reference data.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'csv-parse/sync';

interface CityRow {
  id: string;
  name: string;
  hindiName: string;
  stateCode: string;
  latitude: string;
  longitude: string;
  population: string;
  aliases: string;
}

interface StateRow {
  code: string;
  name: string;
  hindiName: string;
}

const ROOT_DIRECTORY = path.join(__dirname, '..');

const cities = readCsv<CityRow>('cities.csv')
  .sort((first, second) => Number(second.population) - Number(first.population))
  .map(row => ({
    id: row.id,
    name: row.name,
    hindiName: row.hindiName || undefined,
    stateCode: row.stateCode,
    latitude: Number(row.latitude),
    longitude: Number(row.longitude),
    aliases: row.aliases ? row.aliases.split('|') : undefined,
  }));

writeJson('cities.json', cities);
writeJson('states.json', readCsv<StateRow>('states.csv'));

function readCsv<Row>(fileName: string): Row[] {
  const filePath = path.join(ROOT_DIRECTORY, 'server/data', fileName);
  return parse<Row>(readFileSync(filePath), {columns: true});
}

/** One record a line, so that a change to the CSV is a one-line diff. */
function writeJson(fileName: string, records: object[]): void {
  const lines = records.map(record => JSON.stringify(record));
  writeFileSync(
    path.join(ROOT_DIRECTORY, 'src/assets/generated', fileName),
    `[\n${lines.join(',\n')}\n]\n`,
  );
}
