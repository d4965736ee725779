import {asc, eq} from 'drizzle-orm';
import {QueryBuilder} from 'drizzle-orm/pg-core';
import {z} from 'zod';
import {users} from '../../db/schema/accounts.js';
import {idSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';

/** Named like its table, so that the columns of `users` can filter and sort it. */
const editors = new QueryBuilder({casing: 'snake_case'})
  .select({id: users.id, displayName: users.displayName, phone: users.phone})
  .from(users)
  .where(eq(users.role, 'editor'))
  .as('users');

export const memberResource = defineResource({
  name: 'members',
  singularName: 'Member',
  pluralName: 'Members',
  table: users,
  itemSchema: z
    .object({id: idSchema, displayName: z.string(), phone: z.string()})
    .meta({id: 'StaffMember'}),
  selectItems: executor => executor.select().from(editors).$dynamic(),
  filterSchema: z.object({}),
  matchFilter: () => [],
  searchColumns: [users.displayName],
  phoneColumn: users.phone,
  sortExpressions: {displayName: users.displayName, phone: users.phone},
  defaultOrder: [asc(users.displayName)],
});
