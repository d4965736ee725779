import {count, eq, sql} from 'drizzle-orm';
import type {ReviewSummary} from '../catalogue/catalogueSchemas.js';
import type {AppContext} from '../context.js';
import {reviews} from '../db/schema/reviews.js';
import {memoizeByContext} from '../memoizeByContext.js';

export const EMPTY_REVIEW_SUMMARY: ReviewSummary = {
  reviewCount: 0,
  averageStars: null,
  starCounts: [0, 0, 0, 0, 0],
};

const getStarCountStatement = memoizeByContext(({db}) =>
  db
    .select({stars: reviews.stars, reviewCount: count()})
    .from(reviews)
    .where(eq(reviews.modelId, sql.placeholder('modelId')))
    .groupBy(reviews.stars)
    .prepare('select_star_counts'),
);

export async function loadReviewSummary(
  context: AppContext,
  modelId: string,
): Promise<ReviewSummary> {
  const rows = await getStarCountStatement(context).execute({modelId});
  if (rows.length === 0) {
    return EMPTY_REVIEW_SUMMARY;
  }
  const reviewCount = rows.reduce((sum, row) => sum + row.reviewCount, 0);
  const starTotal = rows.reduce(
    (sum, row) => sum + row.stars * row.reviewCount,
    0,
  );
  return {
    reviewCount,
    averageStars: Math.round((starTotal / reviewCount) * 10) / 10,
    starCounts: [1, 2, 3, 4, 5].map(
      stars => rows.find(row => row.stars === stars)?.reviewCount ?? 0,
    ),
  };
}
