import type {ListingRow} from '../listings/listingLifecycle.js';

export type VehicleFacts = Pick<
  ListingRow,
  'year' | 'kmDriven' | 'fuel' | 'transmission' | 'owners'
>;

interface Feature {
  getValue(vehicle: VehicleFacts): number;
  /** What a difference of 1 adds to the distance between two vehicles. */
  distanceWeight: number;
}

/** Each is scaled so that its slope is of a similar size, and one prior suits all. */
const FEATURES: Feature[] = [
  {getValue: ({year}) => year / 4, distanceWeight: 8},
  {getValue: ({kmDriven}) => Math.log1p(kmDriven / 80_000), distanceWeight: 2},
  {getValue: ({owners}) => owners / 2, distanceWeight: 1},
  {
    getValue: ({transmission}) => Number(transmission === 'automatic'),
    distanceWeight: 2,
  },
  ...(['diesel', 'cng', 'electric', 'hybrid'] as const).map(fuel => ({
    getValue: (vehicle: VehicleFacts) => Number(vehicle.fuel === fuel),
    distanceWeight: 2,
  })),
];

export const FEATURE_COUNT = FEATURES.length;

export function getFeatures(vehicle: VehicleFacts): number[] {
  return FEATURES.map(feature => feature.getValue(vehicle));
}

export function calculateDistance(first: number[], second: number[]): number {
  return FEATURES.reduce(
    (distance, {distanceWeight}, index) =>
      distance +
      distanceWeight * Math.abs((first[index] ?? 0) - (second[index] ?? 0)),
    0,
  );
}

/** The part of a log price that `features` explain. */
export function applySlopes(features: number[], slopes: number[]): number {
  return features.reduce(
    (sum, value, index) => sum + value * (slopes[index] ?? 0),
    0,
  );
}
