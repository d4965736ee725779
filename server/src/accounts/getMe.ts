import {eq} from 'drizzle-orm';
import {users} from '../db/schema/accounts.js';
import {assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {toUser, userSchema} from './accountSchemas.js';

export const getMe = defineRoute({
  operationId: 'getMe',
  summary: 'The signed-in user',
  method: 'get',
  path: '/me',
  access: 'user',
  response: userSchema,
  async handler({context, user}) {
    const [row] = await context.db
      .select()
      .from(users)
      .where(eq(users.id, user.id));
    assertFound(row, `User ${user.id}`);
    return toUser(row);
  },
});
