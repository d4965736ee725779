import type {Schemas} from '../../src/api/apiTypes';

export function buildDealer(
  values: Partial<Schemas['Dealer']> = {},
): Schemas['Dealer'] {
  return {
    id: 'gulmohar',
    name: 'Gulmohar Motors',
    brandIds: ['hyundai'],
    brandNames: ['Hyundai'],
    vehicleType: 'car',
    lat: 18.5074,
    lng: 73.8077,
    addressText: 'Paud Road, Kothrud, Pune',
    city: 'pune',
    phone: '+912000000001',
    hours: 'Mon–Sat, 10 am – 7 pm',
    verified: true,
    ...values,
  };
}

export function buildDealerPage(
  items: Schemas['Dealer'][],
  nearestCity: string | null = null,
): Schemas['DealerPage'] {
  return {items, nextCursor: null, nearestCity};
}
