import {eq} from 'drizzle-orm';
import {runTransaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {deleteUnusedPhotosJob} from '../uploads/deleteUnusedPhotosJob.js';
import {lockOwnListing} from './lockListing.js';

export const deleteListing = defineRoute({
  operationId: 'deleteListing',
  summary: 'Deletes a listing with its photos and enquiries',
  method: 'delete',
  path: '/listings/{id}',
  access: 'user',
  allowsSuspendedUser: true,
  params: idParamsSchema,
  handler: ({context, user, params}) =>
    runTransaction(context.db, async tx => {
      const {photoUrls} = await lockOwnListing(tx, params.id, user.id);
      await tx.delete(listings).where(eq(listings.id, params.id));
      await enqueueJob(context, tx, deleteUnusedPhotosJob, {urls: photoUrls});
    }),
});
