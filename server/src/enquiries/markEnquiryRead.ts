import {and, eq, lt, lte, max, sql} from 'drizzle-orm';
import {z} from 'zod';
import {runTransaction} from '../db/database.js';
import {enquiries, messages} from '../db/schema/enquiries.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {getSide, lockEnquiry, READ_SEQUENCE_KEYS} from './enquiryAccess.js';

export const markEnquiryRead = defineRoute({
  operationId: 'markEnquiryRead',
  summary:
    "Moves the caller's read marker forward to `sequence`, or to the newest message",
  method: 'post',
  path: '/enquiries/{id}/mark-read',
  access: 'user',
  allowsSuspendedUser: true,
  params: idParamsSchema,
  body: z
    .object({sequence: z.int().min(1).optional()})
    .meta({id: 'ReadMarkerInput'}),
  handler: ({context, user, params, body}) =>
    runTransaction(context.db, async tx => {
      const enquiry = await lockEnquiry(tx, user, params.id);
      const markerKey = READ_SEQUENCE_KEYS[getSide(enquiry, user)];
      const lastReadSequence = tx
        .select({sequence: max(messages.sequence)})
        .from(messages)
        .where(
          and(
            eq(messages.enquiryId, enquiry.id),
            body.sequence ? lte(messages.sequence, body.sequence) : undefined,
          ),
        );
      await tx
        .update(enquiries)
        .set({[markerKey]: sql`${lastReadSequence}`})
        .where(
          and(
            eq(enquiries.id, enquiry.id),
            lt(enquiries[markerKey], lastReadSequence),
          ),
        );
    }),
});
