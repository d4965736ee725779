import supertest from 'supertest';
import {createSession} from '../../src/accounts/sessionTokens.js';
import {users} from '../../src/db/schema/accounts.js';
import type {TestServer} from '../support/setUpTestServer.js';

type UserValues = Partial<typeof users.$inferInsert>;

let phoneCount = 0;

export function createPhone() {
  phoneCount += 1;
  return `+9198${String(phoneCount).padStart(8, '0')}`;
}

export async function createUser(server: TestServer, values: UserValues = {}) {
  const [user] = await server.db
    .insert(users)
    .values({phone: createPhone(), displayName: 'Asha', ...values})
    .returning();
  return user;
}

/** A user with a `client` that sends their bearer token, valid for 15 minutes of the fake clock. */
export async function createSignedInUser(
  server: TestServer,
  values: UserValues = {},
) {
  return signInUser(server, await createUser(server, values));
}

export function createEditor(server: TestServer) {
  return createSignedInUser(server, {role: 'editor', displayName: 'Meera'});
}

export async function signInUser(
  server: TestServer,
  user: typeof users.$inferSelect,
) {
  const {accessToken, refreshToken} = await createSession(
    server.context,
    user.id,
  );
  const client = supertest
    .agent(server.url)
    .auth(accessToken, {type: 'bearer'});
  return {...user, accessToken, refreshToken, client};
}
