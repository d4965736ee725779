import {z} from 'zod';
import {runTransaction} from '../db/database.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {assertListingStatus} from '../listings/listingLifecycle.js';
import {lockListing} from '../listings/lockListing.js';
import {
  applyModerationAction,
  createRejection,
} from './applyModerationAction.js';
import {loadStaffListing} from './loadStaffListing.js';
import {
  rejectionReasonSchema,
  staffListingSchema,
} from './moderationSchemas.js';

export const takeDownListing = defineRoute({
  operationId: 'takeDownListing',
  summary: 'Hides a live, sold or expired listing by rejecting it',
  method: 'post',
  path: '/staff/listings/{id}/take-down',
  access: 'editor',
  params: idParamsSchema,
  body: z
    .object({reason: rejectionReasonSchema})
    .meta({id: 'TakeDownListingRequest'}),
  response: staffListingSchema,
  async handler({context, user, params: {id}, body}) {
    await runTransaction(context.db, async tx => {
      const listing = await lockListing(tx, id);
      assertListingStatus(
        listing,
        ['live', 'sold', 'expired'],
        context.clock.now(),
      );
      await applyModerationAction(context, tx, {
        actorId: user.id,
        action: 'takeDown',
        listing,
        newValues: createRejection(body.reason),
      });
    });
    return loadStaffListing(context, id, user);
  },
});
