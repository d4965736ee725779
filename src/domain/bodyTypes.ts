import type {components} from '../api/generated/schema';

type Schemas = components['schemas'];

export const BODY_TYPES: Record<Schemas['VehicleType'], Schemas['BodyType'][]> =
  {
    car: ['suv', 'hatchback', 'sedan', 'muv', 'coupe', 'pickup'],
    bike: ['commuter', 'scooter', 'street', 'sports', 'cruiser', 'adventure'],
  };
