import {eq} from 'drizzle-orm';
import type {Database} from '../src/db/database.js';
import {users} from '../src/db/schema/accounts.js';
import {dealers} from '../src/db/schema/dealers.js';
import {TEST_DEALER_ID} from './sample-data/insertDealers.js';
import {testLogins} from './testLogins.js';

/**
 * Not part of the sample data: the test numbers may belong to real subscribers, who
 * could sign in to a seeded database that is served with a real SMS gateway.
 */
export async function grantTestRoles(db: Database): Promise<void> {
  await db
    .update(users)
    .set({role: 'editor'})
    .where(eq(users.phone, testLogins.editor.phone));
  await db
    .update(dealers)
    .set({loginPhone: testLogins.dealer.phone})
    .where(eq(dealers.id, TEST_DEALER_ID));
}
