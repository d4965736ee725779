import {z} from 'zod';
import {DAY_MS} from '../calendar.js';
import {getViolatedConstraint} from '../db/databaseErrors.js';
import {reportReason, reports, reportTargetType} from '../db/schema/reports.js';
import {ApiError} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {createTextSchema, idSchema} from '../http/fieldSchemas.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {TARGET_FINDERS} from './reportTargets.js';

const reportLimit = defineRateLimit({
  name: 'daily-report',
  maxCount: 50,
  windowMs: DAY_MS,
});

export const createReport = defineRoute({
  operationId: 'createReport',
  summary:
    "Reports a listing, review or message. A repeat updates and reopens the caller's report",
  method: 'post',
  path: '/reports',
  access: 'user',
  body: z
    .object({
      targetType: z.enum(reportTargetType.enumValues),
      targetId: idSchema,
      reason: z.enum(reportReason.enumValues),
      comment: createTextSchema(0, 500).optional(),
    })
    .meta({id: 'ReportInput'}),
  async handler({context, user, body}) {
    const {targetType, targetId, reason, comment = ''} = body;
    const target = await TARGET_FINDERS[targetType](context.db, user, targetId);
    if (!target) {
      throw new ApiError(
        'NOT_FOUND',
        `The caller can see no ${targetType} with id ${targetId}`,
      );
    }
    if (target.isOwn) {
      throw new ApiError('OWN_CONTENT', `The caller wrote this ${targetType}`);
    }
    await reportLimit.consume(context, user.id);

    const details = {
      targetText: target.text,
      reason,
      comment,
      status: 'open' as const,
    };
    await context.db
      .insert(reports)
      .values({
        reporterId: user.id,
        targetType,
        targetId,
        authorId: target.authorId,
        createdAt: context.clock.now(),
        ...details,
      })
      .onConflictDoUpdate({
        target: [reports.reporterId, reports.targetType, reports.targetId],
        set: details,
      })
      .catch((error: unknown) => {
        throw getViolatedConstraint(error)
          ? new ApiError('NOT_FOUND', 'The target was deleted concurrently')
          : error;
      });
  },
});
