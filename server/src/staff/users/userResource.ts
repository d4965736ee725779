import {desc, isNotNull, sql} from 'drizzle-orm';
import {z} from 'zod';
import {userRole, users} from '../../db/schema/accounts.js';
import {idSchema, instantSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {
  matchIfSet,
  selectInstant,
  selectMaskedPhone,
} from '../resources/sqlFragments.js';
import {booleanParameter} from '../staffFieldSchemas.js';

const roleSchema = z.enum(userRole.enumValues);
const isSuspended = sql<boolean>`(${isNotNull(users.suspendedAt)})`;

// Table names are literal, because Drizzle omits them in a one-table select.
const listingCount = sql<number>`(
  SELECT count(*)::integer FROM listings WHERE listings.seller_id = users.id)`;
const reportCount = sql<number>`(
  SELECT count(*)::integer FROM reports
  WHERE reports.author_id = users.id AND reports.status <> 'dismissed')`;

export const userResource = defineResource({
  name: 'users',
  singularName: 'User',
  pluralName: 'Users',
  table: users,
  itemSchema: z
    .object({
      id: idSchema,
      displayName: z.string(),
      maskedPhone: z.string(),
      role: roleSchema,
      isSuspended: z.boolean(),
      listingCount: z.int(),
      reportCount: z.int().describe('Reports that were not dismissed'),
      createdAt: instantSchema,
    })
    .meta({id: 'StaffUser'}),
  selectItems: executor =>
    executor
      .select({
        id: users.id,
        displayName: users.displayName,
        maskedPhone: selectMaskedPhone(users.phone),
        role: users.role,
        isSuspended,
        listingCount,
        reportCount,
        createdAt: selectInstant(users.createdAt),
      })
      .from(users)
      .$dynamic(),
  filterSchema: z.object({
    role: roleSchema.optional(),
    isSuspended: booleanParameter.optional(),
  }),
  matchFilter: filter => [
    matchIfSet(users.role, filter.role),
    matchIfSet(isSuspended, filter.isSuspended),
  ],
  searchColumns: [users.displayName],
  phoneColumn: users.phone,
  sortExpressions: {
    displayName: users.displayName,
    createdAt: users.createdAt,
    listingCount,
    reportCount,
  },
  defaultOrder: [desc(users.createdAt)],
});
