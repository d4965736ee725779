import type {Schemas} from '../../src/api/apiTypes';
import {addDays, getIndiaDate} from '../../src/domain/indiaCalendar';
import {buildDealer} from './dealers';

export function buildBooking(
  values: Partial<Schemas['Booking']> = {},
): Schemas['Booking'] {
  return {
    id: 'booking-1',
    status: 'requested',
    date: addDays(getIndiaDate(), 2),
    slot: 'morning',
    name: 'Ravi Menon',
    phone: '+919812345678',
    variantId: 'creta-e',
    variantName: 'E',
    fuel: 'petrol',
    modelId: 'creta',
    modelName: 'Creta',
    brandName: 'Hyundai',
    coverUrl: '/media/editorial/creta-red.jpg',
    dealerId: 'gulmohar',
    dealer: buildDealer(),
    createdAt: '2027-01-01T00:00:00.000Z',
    ...values,
  };
}
