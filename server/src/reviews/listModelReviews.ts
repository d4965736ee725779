import {and, eq} from 'drizzle-orm';
import {reviews} from '../db/schema/reviews.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {
  createPage,
  createPageSchema,
  pageQuerySchema,
} from '../http/pagination.js';
import {
  getReviewCursor,
  isModelUpcoming,
  matchAfterCursor,
  NEWEST_FIRST,
  selectReviews,
  toReview,
} from './reviewQueries.js';
import {reviewSchema} from './reviewSchemas.js';

export const listModelReviews = defineRoute({
  operationId: 'listModelReviews',
  summary: "A model's reviews, newest first; none for an upcoming model",
  method: 'get',
  path: '/models/{id}/reviews',
  access: 'optional',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(reviewSchema),
  async handler({context: {db}, user, params, query}) {
    if (await isModelUpcoming(db, params.id)) {
      return {items: [], nextCursor: null};
    }
    const rows = await selectReviews(db)
      .where(
        and(eq(reviews.modelId, params.id), matchAfterCursor(query.cursor)),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(query.limit + 1);
    return createPage(
      rows,
      query.limit,
      row => toReview(row, user?.id),
      getReviewCursor,
    );
  },
});
