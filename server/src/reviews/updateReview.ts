import {eq} from 'drizzle-orm';
import {reviews} from '../db/schema/reviews.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {loadOwnReview} from './reviewQueries.js';
import {reviewInputSchema, reviewSchema} from './reviewSchemas.js';

export const updateReview = defineRoute({
  operationId: 'updateReview',
  summary: "Edits the caller's review",
  method: 'patch',
  path: '/reviews/{id}',
  access: 'user',
  params: idParamsSchema,
  body: reviewInputSchema.partial(),
  response: reviewSchema,
  async handler({context, user, params, body}) {
    await loadOwnReview(context.db, user.id, params.id);
    await context.db
      .update(reviews)
      .set({
        stars: body.stars ?? reviews.stars,
        text: body.text ?? reviews.text,
      })
      .where(eq(reviews.id, params.id));
    context.responseCache.clear();
    return loadOwnReview(context.db, user.id, params.id);
  },
});
