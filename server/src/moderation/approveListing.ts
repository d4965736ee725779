import {z} from 'zod';
import {runTransaction} from '../db/database.js';
import {ApiError} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {
  assertListingStatus,
  createLivePeriod,
} from '../listings/listingLifecycle.js';
import {enqueuePriceRefresh} from '../priceEstimates/enqueuePriceRefresh.js';
import {expectedVersionSchema} from '../staff/staffFieldSchemas.js';
import {applyModerationAction} from './applyModerationAction.js';
import {isUserSuspended} from './isUserSuspended.js';
import {loadStaffListing} from './loadStaffListing.js';
import {lockListingVersion} from './lockListingVersion.js';
import {staffListingSchema} from './moderationSchemas.js';

export const approveListing = defineRoute({
  operationId: 'approveListing',
  summary: 'Makes a pending listing live for 60 days',
  method: 'post',
  path: '/staff/listings/{id}/approve',
  access: 'editor',
  params: idParamsSchema,
  body: z
    .object({expectedVersion: expectedVersionSchema})
    .meta({id: 'ApproveListingRequest'}),
  response: staffListingSchema,
  async handler({context, user, params: {id}, body}) {
    const now = context.clock.now();
    await runTransaction(context.db, async tx => {
      const listing = await lockListingVersion(tx, id, body.expectedVersion);
      assertListingStatus(listing, ['pending'], now);
      if (await isUserSuspended(tx, listing.sellerId)) {
        throw new ApiError('STATUS_CONFLICT', 'The seller is suspended');
      }
      await applyModerationAction(context, tx, {
        actorId: user.id,
        action: 'approve',
        listing,
        newValues: {...createLivePeriod(now), approvedAt: now},
      });
      await enqueuePriceRefresh(context, tx, listing);
    });
    return loadStaffListing(context, id, user);
  },
});
