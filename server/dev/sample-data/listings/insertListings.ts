import {addDays} from '../../../src/calendar.js';
import {listings} from '../../../src/db/schema/listings.js';
import {uploads} from '../../../src/db/schema/uploads.js';
import {createLivePeriod} from '../../../src/listings/listingLifecycle.js';
import type {SampleUsers} from '../insertUsers.js';
import type {SampleContext} from '../SampleContext.js';
import {generateListings} from './generateListings.js';
import type {ListingDraft} from './ListingDraft.js';
import {readNamedListings} from './readNamedListings.js';

const MODERATION_DELAY_DAYS = 0.1;

/**
 * All sample sellers share the same artwork, so real hashes would flag every photo
 * as reused. Only the copies of this image get a hash.
 */
const REUSED_IMAGE = {key: 'sedan-white/street-day', hash: [1, 2, 3, 4]};

export async function insertListings(
  sample: SampleContext,
  users: SampleUsers,
): Promise<void> {
  const records = [
    ...readNamedListings(sample, users),
    ...generateListings(sample, users.fictionalUsers),
  ].map(draft => buildRows(sample, draft));
  await sample.tx
    .insert(uploads)
    .values(records.flatMap(record => record.uploads));
  await sample.tx
    .insert(listings)
    .values(records.map(record => record.listing));
}

function buildRows(
  {now, photoRegistry}: SampleContext,
  {model, variant, ageDays, imageKeys, ...columns}: ListingDraft,
): {
  listing: typeof listings.$inferInsert;
  uploads: Array<typeof uploads.$inferInsert>;
} {
  const createdAt = addDays(now, -ageDays);
  const approvedAt = addDays(createdAt, MODERATION_DELAY_DAYS);
  const isApproved =
    columns.status !== 'pending' && columns.status !== 'rejected';
  const photos = imageKeys.map(imageKey => ({
    ...photoRegistry.addListingPhoto(imageKey, columns.id),
    perceptualHash: imageKey === REUSED_IMAGE.key ? REUSED_IMAGE.hash : [],
  }));
  return {
    listing: {
      ...(isApproved && {...createLivePeriod(approvedAt), approvedAt}),
      ...columns,
      vehicleType: model.brand.vehicleType,
      brandId: model.brand.id,
      modelId: model.id,
      variantId: variant.id,
      fuel: variant.fuel,
      transmission: variant.transmission,
      photoUrls: photos.map(photo => photo.url),
      createdAt,
      submittedAt: createdAt,
    },
    uploads: photos.map(photo => ({
      ...photo,
      uploaderId: columns.sellerId,
      createdAt,
    })),
  };
}
