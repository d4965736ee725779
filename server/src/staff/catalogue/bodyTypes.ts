import type {models} from '../../db/schema/catalogue.js';

type ModelRow = typeof models.$inferSelect;

export const BODY_TYPES: Record<
  ModelRow['vehicleType'],
  Array<ModelRow['bodyType']>
> = {
  car: ['hatchback', 'sedan', 'suv', 'muv', 'coupe', 'pickup'],
  bike: ['commuter', 'sports', 'street', 'cruiser', 'adventure', 'scooter'],
};
