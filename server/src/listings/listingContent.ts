import {isDeepStrictEqual} from 'node:util';
import type {ListingRow} from './listingLifecycle.js';
import type {ListingContentInput} from './listingSchemas.js';

export type ListingContent = Pick<ListingRow, keyof ListingContentInput>;

/** Picks the seller's fields from a request body or a row, and fills the optional ones. */
export function toListingContent(input: ListingContentInput): ListingContent {
  return {
    vehicleType: input.vehicleType,
    brandId: input.brandId ?? null,
    modelId: input.modelId ?? null,
    variantId: input.variantId ?? null,
    customBrandName: input.customBrandName ?? null,
    customModelName: input.customModelName ?? null,
    year: input.year,
    fuel: input.fuel,
    transmission: input.transmission,
    kmDriven: input.kmDriven,
    owners: input.owners,
    city: input.city,
    price: input.price,
    description: input.description ?? '',
    photoUrls: input.photoUrls,
    contactPreference: input.contactPreference ?? 'chatOnly',
  };
}

/** An id replaces a typed name and the reverse; another model drops the variant. */
export function applyListingChanges(
  row: ListingRow,
  changes: Partial<ListingContentInput>,
): ListingContent {
  const isModelReplaced = Boolean(
    changes.customModelName ||
    (changes.modelId && changes.modelId !== row.modelId),
  );
  return toListingContent({
    ...row,
    ...(changes.brandId && {customBrandName: null}),
    ...(changes.customBrandName && {brandId: null}),
    ...(isModelReplaced && {
      modelId: null,
      customModelName: null,
      variantId: null,
    }),
    ...changes,
  });
}

export function hasListingContent(
  row: ListingRow,
  content: ListingContent,
): boolean {
  return isDeepStrictEqual(toListingContent(row), content);
}
