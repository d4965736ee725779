import {desc, eq} from 'drizzle-orm';
import {z} from 'zod';
import {users} from '../../db/schema/accounts.js';
import {feedback} from '../../db/schema/feedback.js';
import {idSchema, instantSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet, selectInstant} from '../resources/sqlFragments.js';
import {booleanParameter} from '../staffFieldSchemas.js';

export const feedbackResource = defineResource({
  name: 'feedback',
  singularName: 'Feedback',
  pluralName: 'Feedback',
  table: feedback,
  itemSchema: z
    .object({
      id: idSchema,
      userId: idSchema.nullable(),
      userName: z.string().nullable(),
      text: z.string(),
      appVersion: z.string(),
      isHandled: z.boolean(),
      createdAt: instantSchema,
    })
    .meta({id: 'StaffFeedback'}),
  selectItems: executor =>
    executor
      .select({
        id: feedback.id,
        userId: feedback.userId,
        userName: users.displayName,
        text: feedback.text,
        appVersion: feedback.appVersion,
        isHandled: feedback.isHandled,
        createdAt: selectInstant(feedback.createdAt),
      })
      .from(feedback)
      .leftJoin(users, eq(users.id, feedback.userId))
      .$dynamic(),
  filterSchema: z.object({isHandled: booleanParameter.optional()}),
  matchFilter: filter => [matchIfSet(feedback.isHandled, filter.isHandled)],
  searchColumns: [feedback.text, users.displayName],
  sortExpressions: {
    createdAt: feedback.createdAt,
    isHandled: feedback.isHandled,
  },
  defaultOrder: [desc(feedback.createdAt)],
});
