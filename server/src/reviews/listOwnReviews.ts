import {and, eq} from 'drizzle-orm';
import {modelCoverUrl} from '../catalogue/modelQueries.js';
import {users} from '../db/schema/accounts.js';
import {brands, models} from '../db/schema/catalogue.js';
import {reviews} from '../db/schema/reviews.js';
import {defineRoute} from '../http/defineRoute.js';
import {idSchema} from '../http/fieldSchemas.js';
import {
  createPage,
  createPageSchema,
  pageQuerySchema,
} from '../http/pagination.js';
import {
  getReviewCursor,
  matchAfterCursor,
  NEWEST_FIRST,
  reviewFields,
  toReview,
} from './reviewQueries.js';
import {ownReviewSchema} from './reviewSchemas.js';

export const listOwnReviews = defineRoute({
  operationId: 'listOwnReviews',
  summary: "The caller's reviews, newest first",
  method: 'get',
  path: '/me/reviews',
  access: 'user',
  query: pageQuerySchema.extend({modelId: idSchema.optional()}),
  response: createPageSchema(ownReviewSchema),
  async handler({context, user, query}) {
    const rows = await context.db
      .select({
        ...reviewFields,
        modelName: models.name,
        brandName: brands.name,
        coverUrl: modelCoverUrl,
      })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.userId))
      .innerJoin(models, eq(models.id, reviews.modelId))
      .innerJoin(brands, eq(brands.id, models.brandId))
      .where(
        and(
          eq(reviews.userId, user.id),
          query.modelId ? eq(reviews.modelId, query.modelId) : undefined,
          matchAfterCursor(query.cursor),
        ),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(query.limit + 1);
    return createPage(
      rows,
      query.limit,
      row => ({
        ...toReview(row, user.id),
        modelName: row.modelName,
        brandName: row.brandName,
        coverUrl: row.coverUrl,
      }),
      getReviewCursor,
    );
  },
});
