import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAt, id} from '../columns.js';
import {users} from './accounts.js';

export type AuditChanges = Record<string, {from: unknown; to: unknown}>;

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: id(),
    actorId: uuid().references(() => users.id, {onDelete: 'set null'}),
    action: text().notNull(),
    resource: text().notNull(),
    recordId: text().notNull(),
    recordLabel: text().notNull(),
    changes: jsonb().$type<AuditChanges>().notNull().default({}),
    createdAt: createdAt(),
  },
  table => [
    index().on(table.createdAt),
    index().on(table.actorId),
    index().on(table.recordId),
  ],
);
