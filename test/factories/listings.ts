import type {Schemas} from '../../src/api/apiTypes';

export function buildListingSummary(
  values: Partial<Schemas['ListingSummary']> = {},
): Schemas['ListingSummary'] {
  return {
    id: 'swift-listing',
    vehicleType: 'car',
    modelId: 'swift',
    brandName: 'Maruti',
    modelName: 'Swift',
    year: 2019,
    fuel: 'petrol',
    transmission: 'manual',
    kmDriven: 42_000,
    owners: 1,
    city: 'pune',
    price: 485_000,
    coverUrl: '/media/listings/front.jpg',
    photoCount: 2,
    status: 'live',
    postedAt: '2026-01-05T10:00:00.000Z',
    ...values,
  };
}

export function buildListingDetail(
  values: Partial<Schemas['ListingDetail']> = {},
): Schemas['ListingDetail'] {
  return {
    ...buildListingSummary(),
    brandId: 'maruti',
    variantId: null,
    variantName: null,
    customBrandName: null,
    customModelName: null,
    description: 'Serviced on schedule.',
    photoUrls: ['/media/listings/front.jpg', '/media/listings/rear.jpg'],
    contactPreference: 'chatOnly',
    views: 12,
    rejectionReason: null,
    createdAt: '2026-01-05T09:00:00.000Z',
    expiresAt: '2026-03-06T10:00:00.000Z',
    seller: {displayName: 'Rohit', memberSince: '2025-06-01T10:00:00.000Z'},
    isOwner: false,
    shareUrl: 'https://pahiya.test/l/swift-listing',
    ...values,
  };
}
