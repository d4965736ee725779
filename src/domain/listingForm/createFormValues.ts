import type {components} from '../../api/generated/schema';
import {formatIndianNumber} from '../formatIndianNumber';
import type {ListingFormValues} from './ListingFormValues';

export function createEmptyValues(city: string | null): ListingFormValues {
  return {
    vehicleType: 'car',
    brand: null,
    model: null,
    variant: null,
    transmission: null,
    year: '',
    kmDriven: '',
    fuel: null,
    owners: null,
    city,
    price: '',
    photos: [],
    description: '',
    contactPreference: 'chatOnly',
  };
}

export function createValuesFromListing(
  listing: components['schemas']['ListingDetail'],
): ListingFormValues {
  return {
    vehicleType: listing.vehicleType,
    brand: {id: listing.brandId, name: listing.brandName},
    model: {id: listing.modelId, name: listing.modelName},
    variant: listing.variantId
      ? {id: listing.variantId, name: listing.variantName ?? ''}
      : null,
    transmission: listing.transmission,
    year: String(listing.year),
    kmDriven: formatIndianNumber(listing.kmDriven),
    fuel: listing.fuel,
    owners: listing.owners,
    city: listing.city,
    price: formatIndianNumber(listing.price),
    photos: listing.photoUrls.map(url => ({id: url, path: null, url})),
    description: listing.description,
    contactPreference: listing.contactPreference,
  };
}
