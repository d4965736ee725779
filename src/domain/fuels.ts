import type {components} from '../api/generated/schema';

type Schemas = components['schemas'];

export const FUELS: Record<Schemas['VehicleType'], Schemas['Fuel'][]> = {
  car: ['petrol', 'diesel', 'cng', 'electric', 'hybrid'],
  bike: ['petrol', 'electric', 'cng'],
};
