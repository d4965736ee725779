import {and, asc, eq, isNotNull, sql, type SQL} from 'drizzle-orm';
import {alias, type PgColumn} from 'drizzle-orm/pg-core';
import {z} from 'zod';
import {users} from '../../db/schema/accounts.js';
import {messages} from '../../db/schema/enquiries.js';
import {listings} from '../../db/schema/listings.js';
import {
  reportReason,
  reports,
  reportStatus,
  reportTargetType,
} from '../../db/schema/reports.js';
import {reviews} from '../../db/schema/reviews.js';
import {idSchema, instantSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet, selectInstant} from '../resources/sqlFragments.js';

const reporters = alias(users, 'reporters');
const authors = alias(users, 'authors');

const staffReportSchema = z
  .object({
    id: idSchema,
    status: z.enum(reportStatus.enumValues),
    reason: z.enum(reportReason.enumValues),
    comment: z.string(),
    reporterId: idSchema,
    reporterName: z.string(),
    targetType: z.enum(reportTargetType.enumValues),
    targetId: idSchema,
    targetText: z.string().describe('As it was when it was reported'),
    targetPhotoUrls: z.array(z.string()),
    isTargetDeleted: z.boolean(),
    authorId: idSchema.nullable().describe("Null for a dealer's message"),
    authorName: z.string().nullable(),
    isAuthorSuspended: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({id: 'StaffReport'});

export type StaffReport = z.infer<typeof staffReportSchema>;

export const reportResource = defineResource({
  name: 'reports',
  singularName: 'Report',
  pluralName: 'Reports',
  table: reports,
  itemSchema: staffReportSchema,
  selectItems: executor =>
    executor
      .select({
        id: reports.id,
        status: reports.status,
        reason: reports.reason,
        comment: reports.comment,
        reporterId: reports.reporterId,
        reporterName: reporters.displayName,
        targetType: reports.targetType,
        targetId: reports.targetId,
        targetText: reports.targetText,
        targetPhotoUrls: sql<string[]>`coalesce(${listings.photoUrls}, '{}')`,
        isTargetDeleted: sql<boolean>`coalesce(${listings.id}, ${reviews.id}, ${messages.id}) IS NULL`,
        authorId: reports.authorId,
        authorName: authors.displayName,
        isAuthorSuspended: isNotNull(authors.suspendedAt).mapWith(Boolean),
        createdAt: selectInstant(reports.createdAt),
      })
      .from(reports)
      .innerJoin(reporters, eq(reporters.id, reports.reporterId))
      .leftJoin(authors, eq(authors.id, reports.authorId))
      .leftJoin(listings, joinTarget('listing', listings.id))
      .leftJoin(reviews, joinTarget('review', reviews.id))
      .leftJoin(messages, joinTarget('message', messages.id))
      .$dynamic(),
  filterSchema: staffReportSchema
    .pick({status: true, reason: true, targetType: true, targetId: true})
    .extend({authorId: idSchema})
    .partial(),
  matchFilter: filter => [
    matchIfSet(reports.status, filter.status),
    matchIfSet(reports.reason, filter.reason),
    matchIfSet(reports.targetType, filter.targetType),
    matchIfSet(reports.targetId, filter.targetId),
    matchIfSet(reports.authorId, filter.authorId),
  ],
  searchColumns: [reports.targetText, reports.comment, authors.displayName],
  sortExpressions: {
    createdAt: reports.createdAt,
    status: reports.status,
    reason: reports.reason,
    targetType: reports.targetType,
  },
  defaultOrder: [asc(reports.createdAt)],
});

function joinTarget(
  targetType: StaffReport['targetType'],
  idColumn: PgColumn,
): SQL | undefined {
  return and(
    eq(reports.targetType, targetType),
    eq(reports.targetId, idColumn),
  );
}
