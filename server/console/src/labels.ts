import type {Schemas} from './api/apiTypes';

export const VEHICLE_TYPE_LABELS: Record<Schemas['VehicleType'], string> = {
  car: 'Car',
  bike: 'Bike',
};

export const FUEL_LABELS: Record<Schemas['Fuel'], string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  cng: 'CNG',
  electric: 'Electric',
  hybrid: 'Hybrid',
};

export const TRANSMISSION_LABELS: Record<Schemas['Transmission'], string> = {
  manual: 'Manual',
  automatic: 'Automatic',
};

export const SLOT_LABELS: Record<Schemas['StaffBooking']['slot'], string> = {
  morning: '10 am – 12 noon',
  afternoon: '12 noon – 4 pm',
  evening: '4 pm – 7 pm',
};
