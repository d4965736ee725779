import type {Schemas} from '../../api/apiTypes';

export const MODEL_STATUS_LABELS: Record<Schemas['ModelStatus'], string> = {
  launched: 'Launched',
  upcoming: 'Upcoming',
  discontinued: 'Discontinued',
};

export const BODY_TYPE_LABELS: Record<
  Schemas['VehicleType'],
  Partial<Record<Schemas['BodyType'], string>>
> = {
  car: {
    hatchback: 'Hatchback',
    sedan: 'Sedan',
    suv: 'SUV',
    muv: 'MUV',
    coupe: 'Coupé',
    pickup: 'Pickup',
  },
  bike: {
    commuter: 'Commuter',
    sports: 'Sports',
    street: 'Street',
    cruiser: 'Cruiser',
    adventure: 'Adventure',
    scooter: 'Scooter',
  },
};
