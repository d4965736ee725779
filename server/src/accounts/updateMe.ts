import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {findCityOrThrow} from '../cities/findCityOrThrow.js';
import {users} from '../db/schema/accounts.js';
import {assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {cityIdSchema, createTextSchema} from '../http/fieldSchemas.js';
import {toUser, userSchema} from './accountSchemas.js';

export const updateMe = defineRoute({
  operationId: 'updateMe',
  summary: 'Change the display name or city',
  method: 'patch',
  path: '/me',
  access: 'user',
  body: z
    .object({
      displayName: createTextSchema(1, 60).optional(),
      city: cityIdSchema.nullable().optional(),
    })
    .meta({id: 'ProfileUpdate'}),
  response: userSchema,
  async handler({context, user, body: {displayName, city}}) {
    if (city) {
      await findCityOrThrow(context.db, city);
    }
    const [row] = await context.db
      .update(users)
      .set({displayName: displayName ?? users.displayName, city})
      .where(eq(users.id, user.id))
      .returning();
    assertFound(row, `User ${user.id}`);
    return toUser(row);
  },
});
