import {parse} from 'csv-parse/browser/esm/sync';
import citiesCsv from '../../../../data/cities.csv?raw';
import statesCsv from '../../../../data/states.csv?raw';

// The server's reference data, from which its `cities` table is migrated.
const cities = parse<{id: string; name: string; stateCode: string}>(citiesCsv, {
  columns: true,
});
const states = parse<{code: string; name: string}>(statesCsv, {columns: true});

export const CITY_LABELS = Object.fromEntries(
  cities.map(city => [city.id, `${city.name}, ${city.stateCode}`]),
);

export const STATE_LABELS = Object.fromEntries(
  states.map(state => [state.code, state.name]),
);
