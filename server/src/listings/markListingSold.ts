import {eq} from 'drizzle-orm';
import {runTransaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {assertListingStatus} from './listingLifecycle.js';
import {listingDetailSchema} from './listingSchemas.js';
import {loadListingDetail} from './loadListingDetail.js';
import {lockOwnListing} from './lockListing.js';

export const markListingSold = defineRoute({
  operationId: 'markListingSold',
  summary: 'Marks a live, pending or expired listing as sold; safe to repeat',
  method: 'post',
  path: '/listings/{id}/mark-sold',
  access: 'user',
  params: idParamsSchema,
  response: listingDetailSchema,
  async handler({context, user, params}) {
    await runTransaction(context.db, async tx => {
      const listing = await lockOwnListing(tx, params.id, user.id);
      assertListingStatus(
        listing,
        ['live', 'pending', 'expired', 'sold'],
        context.clock.now(),
      );
      await tx
        .update(listings)
        .set({status: 'sold'})
        .where(eq(listings.id, params.id));
    });
    return loadListingDetail(context, params.id, user);
  },
});
