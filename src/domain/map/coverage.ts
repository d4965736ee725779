import type {Coordinates} from '../../device/LocationProvider';
import {
  containsPoint,
  projectBoundingBox,
  projectCoordinates,
} from './projection';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 13;

const COUNTRY_BOX = {south: 6.5, west: 68, north: 37.2, east: 97.5};

export const COUNTRY_CORNERS: readonly Coordinates[] = [
  {latitude: COUNTRY_BOX.south, longitude: COUNTRY_BOX.west},
  {latitude: COUNTRY_BOX.north, longitude: COUNTRY_BOX.east},
];

/** India's bounding box in world units. The camera's centre stays inside it. */
export const COVERAGE = projectBoundingBox(COUNTRY_BOX);

export function isWithinCoverage(coordinates: Coordinates): boolean {
  return containsPoint(COVERAGE, projectCoordinates(coordinates));
}
