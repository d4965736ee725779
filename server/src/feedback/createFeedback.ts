import {z} from 'zod';
import {HOUR_MS} from '../calendar.js';
import {feedback} from '../db/schema/feedback.js';
import {getClientAddress} from '../http/clientIdentity.js';
import {defineRoute} from '../http/defineRoute.js';
import {createTextSchema} from '../http/fieldSchemas.js';
import {defineRateLimit} from '../http/rateLimit.js';

const feedbackLimit = defineRateLimit({
  name: 'hourly-feedback',
  maxCount: 20,
  windowMs: HOUR_MS,
});

export const createFeedback = defineRoute({
  operationId: 'createFeedback',
  summary: 'Sends feedback or a feature request, with or without signing in',
  method: 'post',
  path: '/feedback',
  access: 'optional',
  allowsSuspendedUser: true,
  body: z
    .object({
      text: createTextSchema(1, 2000),
      appVersion: createTextSchema(1, 40),
    })
    .meta({id: 'FeedbackInput'}),
  async handler({context, user, body, request}) {
    await feedbackLimit.consume(context, user?.id ?? getClientAddress(request));
    await context.db.insert(feedback).values({
      userId: user?.id,
      text: body.text,
      appVersion: body.appVersion,
      createdAt: context.clock.now(),
    });
  },
});
