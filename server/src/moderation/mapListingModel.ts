import {and, eq} from 'drizzle-orm';
import {z} from 'zod';
import {runTransaction, type Transaction} from '../db/database.js';
import {models} from '../db/schema/catalogue.js';
import {createFieldError} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema, idSchema} from '../http/fieldSchemas.js';
import {assertValidContent} from '../listings/assertValidContent.js';
import {applyListingChanges} from '../listings/listingContent.js';
import type {ListingRow} from '../listings/listingLifecycle.js';
import {enqueuePriceRefresh} from '../priceEstimates/enqueuePriceRefresh.js';
import {expectedVersionSchema} from '../staff/staffFieldSchemas.js';
import {applyModerationAction} from './applyModerationAction.js';
import {loadStaffListing} from './loadStaffListing.js';
import {lockListingVersion} from './lockListingVersion.js';
import {staffListingSchema} from './moderationSchemas.js';

export const mapListingModel = defineRoute({
  operationId: 'mapListingModel',
  summary: 'Replaces typed names with a catalogue model; the status is kept',
  method: 'post',
  path: '/staff/listings/{id}/map-model',
  access: 'editor',
  params: idParamsSchema,
  body: z
    .object({expectedVersion: expectedVersionSchema, modelId: idSchema})
    .meta({id: 'MapListingModelRequest'}),
  response: staffListingSchema,
  async handler({context, user, params: {id}, body}) {
    await runTransaction(context.db, async tx => {
      const listing = await lockListingVersion(tx, id, body.expectedVersion);
      const content = applyListingChanges(listing, {
        brandId: await findBrandId(tx, body.modelId, listing.vehicleType),
        modelId: body.modelId,
      });
      await assertValidContent(tx, content, context.clock.now());
      await applyModerationAction(context, tx, {
        actorId: user.id,
        action: 'mapModel',
        listing,
        newValues: {
          ...content,
          version: listing.version + 1,
          priceEstimate: null,
          priceLabel: null,
        },
      });
      await enqueuePriceRefresh(context, tx, content);
    });
    return loadStaffListing(context, id, user);
  },
});

async function findBrandId(
  tx: Transaction,
  modelId: string,
  vehicleType: ListingRow['vehicleType'],
): Promise<string> {
  const [model] = await tx
    .select({brandId: models.brandId})
    .from(models)
    .where(and(eq(models.id, modelId), eq(models.vehicleType, vehicleType)));
  if (!model) {
    throw createFieldError(
      'modelId',
      'NOT_FOUND',
      `Must be a ${vehicleType} model`,
    );
  }
  return model.brandId;
}
