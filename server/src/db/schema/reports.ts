import {sql} from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAt, id} from '../columns.js';
import {users} from './accounts.js';

export const reportTargetType = pgEnum('report_target_type', [
  'listing',
  'review',
  'message',
]);

export const reportReason = pgEnum('report_reason', [
  'fraud',
  'incorrect',
  'offensive',
  'spam',
  'other',
]);

export const reportStatus = pgEnum('report_status', [
  'open',
  'removed',
  'dismissed',
]);

export const reports = pgTable(
  'reports',
  {
    id: id(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    /** The target's author; null for a dealer's message. */
    authorId: uuid().references(() => users.id, {onDelete: 'cascade'}),
    /** The target's text when it was reported, since its author can change it. */
    targetText: text().notNull(),
    reason: reportReason().notNull(),
    comment: text().notNull().default(''),
    status: reportStatus().notNull().default('open'),
    createdAt: createdAt(),
  },
  table => [
    uniqueIndex().on(table.reporterId, table.targetType, table.targetId),
    index().on(table.status, table.createdAt),
    index().on(table.authorId),
    check('reports_not_own', sql`${table.reporterId} <> ${table.authorId}`),
  ],
);
