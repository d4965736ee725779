import {DAY_MS} from '../calendar.js';
import {reviews} from '../db/schema/reviews.js';
import {ApiError} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {isModelUpcoming, loadOwnReview} from './reviewQueries.js';
import {reviewInputSchema, reviewSchema} from './reviewSchemas.js';

const dailyReviewLimit = defineRateLimit({
  name: 'reviews-per-user',
  maxCount: 100,
  windowMs: DAY_MS,
});

export const createReview = defineRoute({
  operationId: 'createReview',
  summary: 'Reviews a model; each user can review it once',
  method: 'post',
  path: '/models/{id}/reviews',
  access: 'user',
  params: idParamsSchema,
  body: reviewInputSchema,
  response: reviewSchema,
  status: 201,
  async handler({context, user, params, body}) {
    if (await isModelUpcoming(context.db, params.id)) {
      throw new ApiError(
        'MODEL_NOT_LAUNCHED',
        `Model ${params.id} is upcoming`,
      );
    }
    await dailyReviewLimit.consume(context, user.id);
    const [inserted] = await context.db
      .insert(reviews)
      .values({
        modelId: params.id,
        userId: user.id,
        stars: body.stars,
        text: body.text,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning({id: reviews.id});
    if (!inserted) {
      throw new ApiError(
        'REVIEW_EXISTS',
        `The caller has already reviewed model ${params.id}`,
      );
    }
    context.responseCache.clear();
    return loadOwnReview(context.db, user.id, inserted.id);
  },
});
