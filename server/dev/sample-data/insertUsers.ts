import {z} from 'zod';
import {addDays} from '../../src/calendar.js';
import {users} from '../../src/db/schema/accounts.js';
import {testLogins} from '../testLogins.js';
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

const WEIGHTED_CITY_IDS = Object.entries(CITY_WEIGHTS).flatMap(
  ([cityId, weight]) => Array<string>(weight).fill(cityId),
);

export type SampleUser = typeof users.$inferSelect;

export interface SampleUsers {
  fictionalUsers: SampleUser[];
  /** Finds a test login by its role (`seller`), or a fictional user by name. */
  getUser(roleOrName: string): SampleUser;
}

export async function insertUsers({
  tx,
  now,
}: SampleContext): Promise<SampleUsers> {
  const testUsers = await tx.select().from(users);
  const fictionalUsers = await tx
    .insert(users)
    .values(buildUserRows(now))
    .returning();
  const testPhonesByRole = new Map(
    Object.entries(testLogins).map(([role, {phone}]) => [role, phone]),
  );
  return {
    fictionalUsers,
    getUser(roleOrName) {
      const user =
        testUsers.find(
          ({phone}) => phone === testPhonesByRole.get(roleOrName),
        ) ?? fictionalUsers.find(({displayName}) => displayName === roleOrName);
      if (!user) {
        throw new Error(`No test login or sample user is named ${roleOrName}`);
      }
      return user;
    },
  };
}

function buildUserRows(now: Date): Array<typeof users.$inferInsert> {
  return readJsonFile('people.json', z.array(z.string())).map(
    (displayName, index) => ({
      id: createSampleId(`user/${index}`),
      displayName,
      // No subscriber number starts with 0, so nobody can dial this one.
      phone: `+911101${String(index).padStart(6, '0')}`,
      city: getUserCity(index),
      createdAt: addDays(now, -300 - index * 5),
    }),
  );
}

export function getUserCity(userIndex: number): string {
  // The stride of 7 spreads consecutive users across the cities.
  return getCyclicItem(WEIGHTED_CITY_IDS, userIndex * 7);
}
