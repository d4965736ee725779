import {desc, eq, lt, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../db/database.js';
import {users} from '../db/schema/accounts.js';
import {models} from '../db/schema/catalogue.js';
import {reviews} from '../db/schema/reviews.js';
import {ApiError, assertFound} from '../http/ApiError.js';
import {decodeCursor, type Cursor} from '../http/pagination.js';
import type {Review} from './reviewSchemas.js';

type ReviewRow = typeof reviews.$inferSelect & {displayName: string};

export const reviewFields = {
  id: reviews.id,
  modelId: reviews.modelId,
  userId: reviews.userId,
  stars: reviews.stars,
  text: reviews.text,
  createdAt: reviews.createdAt,
  displayName: users.displayName,
};

export const NEWEST_FIRST = [desc(reviews.createdAt), desc(reviews.id)];

export function selectReviews(db: Database) {
  return db
    .select(reviewFields)
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId));
}

export function matchAfterCursor(
  cursorText: string | undefined,
): SQL | undefined {
  const cursor = decodeCursor(cursorText);
  return (
    cursor &&
    lt(
      sql`(${reviews.createdAt}, ${reviews.id})`,
      sql`(${new Date(cursor.sortKey)}, ${cursor.id})`,
    )
  );
}

export function getReviewCursor(row: ReviewRow): Cursor {
  return {sortKey: row.createdAt.getTime(), id: row.id};
}

export function toReview(row: ReviewRow, viewerId: string | undefined): Review {
  return {
    id: row.id,
    modelId: row.modelId,
    stars: row.stars,
    text: row.text,
    displayName: row.displayName,
    isOwn: row.userId === viewerId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Throws a 404 for an unknown review and a 403 for another user's. */
export async function loadOwnReview(
  db: Database,
  userId: string,
  reviewId: string,
): Promise<Review> {
  const [row] = await selectReviews(db).where(eq(reviews.id, reviewId));
  assertFound(row, `Review ${reviewId}`);
  if (row.userId !== userId) {
    throw new ApiError('FORBIDDEN', 'Only its author can change a review');
  }
  return toReview(row, userId);
}

/** Throws a 404 for an unknown model. */
export async function isModelUpcoming(
  db: Database,
  modelId: string,
): Promise<boolean> {
  const [model] = await db
    .select({status: models.status})
    .from(models)
    .where(eq(models.id, modelId));
  assertFound(model, `Model ${modelId}`);
  return model.status === 'upcoming';
}
