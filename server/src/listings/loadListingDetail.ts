import {eq, sql} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {AppContext} from '../context.js';
import {users} from '../db/schema/accounts.js';
import {variants} from '../db/schema/catalogue.js';
import {listings} from '../db/schema/listings.js';
import {ApiError} from '../http/ApiError.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {
  isListingPublic,
  listingSummaryFields,
  toListingSummary,
} from './listingQueries.js';
import type {ListingDetail} from './listingSchemas.js';

const getDetailStatement = memoizeByContext(({db}) =>
  db
    .select({
      summary: listingSummaryFields,
      details: {
        brandId: listings.brandId,
        variantId: listings.variantId,
        customBrandName: listings.customBrandName,
        customModelName: listings.customModelName,
        description: listings.description,
        photoUrls: listings.photoUrls,
        contactPreference: listings.contactPreference,
        views: listings.views,
        rejectionReason: listings.rejectionReason,
      },
      variantName: variants.name,
      priceEstimate: listings.priceEstimate,
      createdAt: listings.createdAt,
      isPublic: sql<boolean>`${isListingPublic}`,
      sellerId: users.id,
      sellerName: users.displayName,
      sellerCreatedAt: users.createdAt,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .leftJoin(variants, eq(variants.id, listings.variantId))
    .where(eq(listings.id, sql.placeholder('listingId')))
    .prepare('select_listing_detail'),
);

/** Throws a 404 for unapproved content, unless `viewer` is its seller or an editor. */
export async function loadListingDetail(
  context: AppContext,
  listingId: string,
  viewer: AuthenticatedUser | null,
): Promise<ListingDetail> {
  const [row] = await getDetailStatement(context).execute({listingId});
  const isOwner = viewer !== null && viewer.id === row?.sellerId;
  const isEditor = viewer?.role === 'editor' && !viewer.isSuspended;
  if (!row || !(row.isPublic || isOwner || isEditor)) {
    throw new ApiError('NOT_FOUND', `Listing ${listingId} was not found`);
  }
  const summary = toListingSummary(row.summary, context.clock.now());
  return {
    ...summary,
    ...row.details,
    priceEstimate: summary.priceLabel && (row.priceEstimate ?? undefined),
    variantName: row.variantName,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.summary.expiresAt?.toISOString() ?? null,
    seller: {
      displayName: row.sellerName,
      memberSince: row.sellerCreatedAt.toISOString(),
    },
    isOwner,
    shareUrl: `${context.settings.publicUrl}/l/${listingId}`,
  };
}
