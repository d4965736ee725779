import type {Database} from '../src/db/database.js';
import {users} from '../src/db/schema/accounts.js';
import {testLogins} from './testLogins.js';

export async function createTestUsers(db: Database): Promise<void> {
  await db
    .insert(users)
    .values(Object.values(testLogins))
    .onConflictDoNothing();
}
