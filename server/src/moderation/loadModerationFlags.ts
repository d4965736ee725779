import type {AppContext} from '../context.js';
import type {ListingDetail} from '../listings/listingSchemas.js';
import {getPriceLabel} from '../priceEstimates/getPriceLabel.js';
import {loadPriceEstimator} from '../priceEstimates/loadPriceEstimator.js';
import {findReusedPhotos} from '../uploads/findReusedPhotos.js';
import {containsPhoneNumber} from './containsPhoneNumber.js';
import {moderationFlagSchema, type StaffListing} from './moderationSchemas.js';

/** The flags with their evidence. A pending listing has no stored estimate yet. */
export async function loadModerationFlags(
  context: AppContext,
  listing: ListingDetail,
  sellerId: string,
): Promise<
  Pick<StaffListing, 'flags' | 'priceEstimate' | 'priceLabel' | 'reusedPhotos'>
> {
  const estimator = listing.modelId
    ? await loadPriceEstimator(context, listing.modelId)
    : undefined;
  const priceEstimate =
    estimator?.estimatePrice(listing, sellerId) ?? undefined;
  const priceLabel =
    priceEstimate && getPriceLabel(listing.price, priceEstimate);
  const reusedPhotos = await findReusedPhotos(context.db, listing.photoUrls);
  const isFlagged = {
    phoneNumberInDescription: containsPhoneNumber(listing.description),
    unusuallyLowPrice: priceLabel === 'unusuallyLow',
    reusedPhoto: reusedPhotos.length > 0,
  };
  return {
    flags: moderationFlagSchema.options.filter(flag => isFlagged[flag]),
    priceEstimate,
    priceLabel,
    reusedPhotos,
  };
}
