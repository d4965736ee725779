import {z} from 'zod';
import type {Transaction} from '../db/database.js';
import {getViolatedConstraint} from '../db/databaseErrors.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {enquiries} from '../db/schema/enquiries.js';
import {ApiError} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {appendMessage} from './appendMessage.js';
import {loadEnquiry, toEnquiry} from './enquiryQueries.js';
import {
  enquirySchema,
  messageInputSchema,
  subjectIdsSchema,
} from './enquirySchemas.js';
import {resolveSubject} from './resolveSubject.js';
import {runWithinMessageLimits} from './runWithinMessageLimits.js';

export const createEnquiry = defineRoute({
  operationId: 'createEnquiry',
  summary:
    "Sends a message about a listing or to a dealer, in the caller's one enquiry on it",
  method: 'post',
  path: '/enquiries',
  access: 'user',
  body: z
    .object({...subjectIdsSchema.shape, ...messageInputSchema.shape})
    .meta({id: 'EnquiryInput'}),
  response: enquirySchema,
  status: 201,
  async handler({context, user, body}) {
    const {enquiryId: existingId} = await resolveSubject(context, user, body);
    const enquiryId = await runWithinMessageLimits(
      context,
      {userId: user.id, messageId: body.messageId, isNewEnquiry: !existingId},
      async tx => {
        const id = await upsertEnquiry(tx, {
          buyerId: user.id,
          listingId: body.listingId,
          dealerId: body.dealerId,
          createdAt: context.clock.now(),
        });
        await appendMessage(context, tx, user, id, body);
        return id;
      },
    );
    const row = await loadEnquiry(context.db, user, enquiryId);
    return toEnquiry(row, user, context.clock.now());
  },
});

async function upsertEnquiry(
  tx: Transaction,
  values: typeof enquiries.$inferInsert,
): Promise<string> {
  const subjectColumn = values.listingId
    ? enquiries.listingId
    : enquiries.dealerId;
  try {
    const rows = await tx
      .insert(enquiries)
      .values(values)
      .onConflictDoUpdate({
        target: [subjectColumn, enquiries.buyerId],
        // Changes nothing, but makes the statement return an existing row.
        set: {buyerId: values.buyerId},
      })
      .returning({id: enquiries.id});
    return getOnlyRow(rows).id;
  } catch (error) {
    if (getViolatedConstraint(error)) {
      throw new ApiError('NOT_FOUND', 'The subject was deleted concurrently');
    }
    throw error;
  }
}
