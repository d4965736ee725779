import {eq} from 'drizzle-orm';
import {sessions} from '../db/schema/accounts.js';
import {defineRoute} from '../http/defineRoute.js';

export const logOut = defineRoute({
  operationId: 'logOut',
  summary: "End the bearer token's session",
  method: 'post',
  path: '/auth/logout',
  access: 'user',
  allowsSuspendedUser: true,
  async handler({context, user}) {
    await context.db.delete(sessions).where(eq(sessions.id, user.sessionId));
  },
});
