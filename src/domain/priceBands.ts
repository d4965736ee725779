import type {components} from '../api/generated/schema';

export interface PriceBand {
  id: string;
  priceMin?: number;
  priceMax?: number;
}

const LAKH = 100_000;

export const PRICE_BANDS: Record<
  components['schemas']['VehicleType'],
  PriceBand[]
> = {
  car: createBands([6, 10, 15, 25].map(lakhs => lakhs * LAKH)),
  bike: createBands([0.8, 1.25, 2, 3].map(lakhs => lakhs * LAKH)),
};

function createBands(boundaries: number[]): PriceBand[] {
  return [undefined, ...boundaries].map((priceMin, index) => {
    const priceMax = boundaries[index];
    return {id: `${priceMin ?? ''}-${priceMax ?? ''}`, priceMin, priceMax};
  });
}
