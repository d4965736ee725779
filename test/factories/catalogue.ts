import type {Schemas} from '../../src/api/apiTypes';

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return {items, nextCursor};
}

export function buildModelSummary(
  values: Partial<Schemas['ModelSummary']> = {},
): Schemas['ModelSummary'] {
  return {
    id: 'creta',
    brandId: 'hyundai',
    brandName: 'Hyundai',
    name: 'Creta',
    vehicleType: 'car',
    bodyType: 'suv',
    status: 'launched',
    expectedLaunch: null,
    priceMin: 1_073_000,
    priceMax: 2_020_000,
    editorRating: 8.7,
    coverUrl: '/media/editorial/creta-red.jpg',
    fuels: ['petrol', 'diesel'],
    maxMileageKmpl: 21.8,
    maxRangeKm: null,
    ...values,
  };
}

export function buildVariant(
  values: Partial<Schemas['Variant']> = {},
): Schemas['Variant'] {
  return {
    id: 'creta-e',
    modelId: 'creta',
    name: 'E',
    fuel: 'petrol',
    transmission: 'manual',
    exShowroomPrice: 1_073_000,
    engineCc: 1497,
    motorKw: null,
    lengthMm: 4330,
    seatCount: 5,
    mileageKmpl: 17.4,
    rangeKm: null,
    specs: {
      'Engine and gearbox': [{label: 'Power', value: '113', unit: 'bhp'}],
    },
    ...values,
  };
}

export function buildModelDetail(
  values: Partial<Schemas['ModelDetail']> = {},
): Schemas['ModelDetail'] {
  const photos = ['red', 'white'].map((colour, order) => ({
    id: colour,
    url: `/media/editorial/creta-${colour}.jpg`,
    width: 1600,
    height: 1000,
    order,
    credit: null,
  }));
  return {
    ...buildModelSummary(),
    editorVerdict: 'Roomy, refined and easy to live with.',
    pros: ['Comfortable ride'],
    cons: ['Top variants are dear'],
    brochureUrl: '/media/brochures/creta.pdf',
    shareUrl: 'https://pahiya.test/m/creta',
    updatedAt: '2027-01-01T00:00:00.000Z',
    variants: [buildVariant()],
    colours: [
      {id: 'red', name: 'Fiery Red', hex: '#C3141E', photoUrl: photos[0].url},
      {
        id: 'white',
        name: 'Atlas White',
        hex: '#F4F5F7',
        photoUrl: photos[1].url,
      },
    ],
    photos,
    reviewSummary: {
      reviewCount: 0,
      averageStars: null,
      starCounts: [0, 0, 0, 0, 0],
    },
    similarModels: [],
    ...values,
  };
}
