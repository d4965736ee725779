import {z} from 'zod';
import {runTransaction} from '../db/database.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {assertListingStatus} from '../listings/listingLifecycle.js';
import {expectedVersionSchema} from '../staff/staffFieldSchemas.js';
import {
  applyModerationAction,
  createRejection,
} from './applyModerationAction.js';
import {loadStaffListing} from './loadStaffListing.js';
import {lockListingVersion} from './lockListingVersion.js';
import {
  rejectionReasonSchema,
  staffListingSchema,
} from './moderationSchemas.js';

export const rejectListing = defineRoute({
  operationId: 'rejectListing',
  summary: 'Rejects a pending listing; the seller can edit and resubmit it',
  method: 'post',
  path: '/staff/listings/{id}/reject',
  access: 'editor',
  params: idParamsSchema,
  body: z
    .object({
      expectedVersion: expectedVersionSchema,
      reason: rejectionReasonSchema,
    })
    .meta({id: 'RejectListingRequest'}),
  response: staffListingSchema,
  async handler({context, user, params: {id}, body}) {
    await runTransaction(context.db, async tx => {
      const listing = await lockListingVersion(tx, id, body.expectedVersion);
      assertListingStatus(listing, ['pending'], context.clock.now());
      await applyModerationAction(context, tx, {
        actorId: user.id,
        action: 'reject',
        listing,
        newValues: createRejection(body.reason),
      });
    });
    return loadStaffListing(context, id, user);
  },
});
