import {z} from 'zod';
import {idSchema} from '../http/fieldSchemas.js';

const recordTypeSchema = z.enum(['listing', 'enquiry', 'booking', 'article']);

export const liveEventSchema = z
  .union([
    z.object({
      type: recordTypeSchema,
      id: idSchema,
    }),
    z
      .object({type: z.literal('resync')})
      .describe('Events may have been lost, so the client should refetch'),
  ])
  .meta({id: 'LiveEvent'});

/** The payload that the `notify_change` SQL function publishes. */
export const changeSchema = z.object({
  type: recordTypeSchema,
  id: idSchema,
  userIds: z.array(idSchema),
  /** A public listing reaches the streams that name it; a public article, all streams. */
  isPublic: z.boolean(),
});

export type LiveEvent = z.infer<typeof liveEventSchema>;
export type Change = z.infer<typeof changeSchema>;
