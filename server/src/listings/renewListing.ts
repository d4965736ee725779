import {eq} from 'drizzle-orm';
import {runTransaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {enqueuePriceRefresh} from '../priceEstimates/enqueuePriceRefresh.js';
import {assertListingStatus, createLivePeriod} from './listingLifecycle.js';
import {listingDetailSchema} from './listingSchemas.js';
import {loadListingDetail} from './loadListingDetail.js';
import {lockOwnListing} from './lockListing.js';

export const renewListing = defineRoute({
  operationId: 'renewListing',
  summary: 'Makes an expired listing live for another 60 days',
  method: 'post',
  path: '/listings/{id}/renew',
  access: 'user',
  params: idParamsSchema,
  response: listingDetailSchema,
  async handler({context, user, params}) {
    const now = context.clock.now();
    await runTransaction(context.db, async tx => {
      const listing = await lockOwnListing(tx, params.id, user.id);
      // Expired content is always approved content, since an edit makes it pending.
      assertListingStatus(listing, ['expired'], now);
      await tx
        .update(listings)
        .set(createLivePeriod(now))
        .where(eq(listings.id, params.id));
      await enqueuePriceRefresh(context, tx, listing);
    });
    return loadListingDetail(context, params.id, user);
  },
});
