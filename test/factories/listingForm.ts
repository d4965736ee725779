import type {Schemas} from '../../src/api/apiTypes';
import type {ListingFormValues} from '../../src/domain/listingForm/ListingFormValues';
import {buildListingSummary} from './listings';

export function buildFormValues(
  values: Partial<ListingFormValues> = {},
): ListingFormValues {
  return {
    vehicleType: 'car',
    brand: {id: 'hyundai', name: 'Hyundai'},
    model: {id: 'creta', name: 'Creta'},
    variant: null,
    transmission: 'manual',
    year: '2019',
    kmDriven: '42,000',
    fuel: 'petrol',
    owners: 1,
    city: 'pune',
    price: '4,85,000',
    photos: [],
    description: '',
    contactPreference: 'chatOnly',
    ...values,
  };
}

export function buildOwnListing(
  values: Partial<Schemas['OwnListing']> = {},
): Schemas['OwnListing'] {
  return {
    ...buildListingSummary(),
    views: 1214,
    enquiryCount: 3,
    rejectionReason: null,
    createdAt: '2026-01-05T09:00:00.000Z',
    expiresAt: null,
    ...values,
  };
}
