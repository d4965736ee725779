import {desc, eq, getTableColumns} from 'drizzle-orm';
import {z} from 'zod';
import {users} from '../db/schema/accounts.js';
import {auditEntries} from '../db/schema/auditEntries.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../http/fieldSchemas.js';
import {defineResource} from './resources/defineResource.js';
import {
  matchIfSet,
  selectInstant,
  selectMaskedPhone,
} from './resources/sqlFragments.js';

const filterTextSchema = createTextSchema(1, 60).optional();

export const auditEntryResource = defineResource({
  name: 'audit-entries',
  singularName: 'AuditEntry',
  pluralName: 'AuditEntries',
  table: auditEntries,
  itemSchema: z
    .object({
      id: idSchema,
      actorId: idSchema.nullable().describe('Null if the account is deleted'),
      actorName: z.string().nullable(),
      actorMaskedPhone: z.string().nullable(),
      action: z.string(),
      resource: z.string(),
      recordId: z.string(),
      recordLabel: z.string(),
      changes: z.record(
        z.string(),
        z.object({from: z.unknown(), to: z.unknown()}),
      ),
      createdAt: instantSchema,
    })
    .meta({id: 'StaffAuditEntry'}),
  selectItems: executor =>
    executor
      .select({
        ...getTableColumns(auditEntries),
        actorName: users.displayName,
        actorMaskedPhone: selectMaskedPhone(users.phone),
        createdAt: selectInstant(auditEntries.createdAt),
      })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.actorId))
      .$dynamic(),
  filterSchema: z.object({
    actorId: idSchema.optional(),
    action: filterTextSchema,
    resource: filterTextSchema,
    recordId: filterTextSchema,
  }),
  matchFilter: filter => [
    matchIfSet(auditEntries.actorId, filter.actorId),
    matchIfSet(auditEntries.action, filter.action),
    matchIfSet(auditEntries.resource, filter.resource),
    matchIfSet(auditEntries.recordId, filter.recordId),
  ],
  searchColumns: [auditEntries.recordLabel, users.displayName],
  sortExpressions: {createdAt: auditEntries.createdAt},
  defaultOrder: [desc(auditEntries.createdAt)],
});
