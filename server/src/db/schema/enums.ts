import {pgEnum} from 'drizzle-orm/pg-core';

export const vehicleType = pgEnum('vehicle_type', ['car', 'bike']);

export const fuel = pgEnum('fuel', [
  'petrol',
  'diesel',
  'cng',
  'electric',
  'hybrid',
]);

export const transmission = pgEnum('transmission', ['manual', 'automatic']);
