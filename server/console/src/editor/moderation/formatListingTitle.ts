import type {Schemas} from '../../api/apiTypes';

export function formatListingTitle(
  listing: Pick<Schemas['StaffListing'], 'year' | 'brandName' | 'modelName'>,
): string {
  return `${listing.year} ${listing.brandName} ${listing.modelName}`;
}
