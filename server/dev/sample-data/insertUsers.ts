import {z} from 'zod';
import {addDays} from '../../src/calendar.js';
import {users} from '../../src/db/schema/accounts.js';
import {getCyclicItem} from './createRandom.js';
import {createSampleId} from './createSampleId.js';
import {readJsonFile} from './dataFiles.js';
import type {SampleContext} from './SampleContext.js';

/** Each city's share of the users, and so of the listings. */
const CITY_WEIGHTS = {
  pune: 4,
  mumbai: 3,
  delhi: 3,
  bengaluru: 3,
  hyderabad: 2,
  ahmedabad: 2,
  chennai: 2,
  kolkata: 2,
  surat: 2,
  kanpur: 2,
  jaipur: 1,
  'navi-mumbai': 1,
  lucknow: 1,
  nagpur: 1,
  indore: 1,
};

export interface SampleUser {
  id: string;
  displayName: string;
  phone: string;
  city: string;
}

export async function insertUsers({
  tx,
  now,
}: SampleContext): Promise<SampleUser[]> {
  const cityIds = Object.entries(CITY_WEIGHTS).flatMap(([cityId, weight]) =>
    Array<string>(weight).fill(cityId),
  );
  const rows = readJsonFile('people.json', z.array(z.string())).map(
    (displayName, index) => ({
      id: createSampleId(`user/${index}`),
      displayName,
      // No subscriber number starts with 0, so nobody can dial this one.
      phone: `+911101${String(index).padStart(6, '0')}`,
      // The stride of 7 spreads consecutive users across the cities.
      city: getCyclicItem(cityIds, index * 7),
      createdAt: addDays(now, -300 - index * 5),
    }),
  );
  await tx.insert(users).values(rows);
  return rows;
}
