import {eq} from 'drizzle-orm';
import {reviews} from '../db/schema/reviews.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {loadOwnReview} from './reviewQueries.js';

export const deleteReview = defineRoute({
  operationId: 'deleteReview',
  summary: "Deletes the caller's review",
  method: 'delete',
  path: '/reviews/{id}',
  access: 'user',
  allowsSuspendedUser: true,
  params: idParamsSchema,
  async handler({context, user, params}) {
    await loadOwnReview(context.db, user.id, params.id);
    await context.db.delete(reviews).where(eq(reviews.id, params.id));
    context.responseCache.clear();
  },
});
