import fc from 'fast-check';
import {MAX_ZOOM, MIN_ZOOM} from '../../../src/domain/map/coverage';
import {
  getResolution,
  projectCoordinates,
} from '../../../src/domain/map/projection';

export const PROPERTY_OPTIONS = {seed: 5, numRuns: 100};

export function numberBetween(min: number, max: number) {
  return fc.integer({min: min * 1e4, max: max * 1e4}).map(value => value / 1e4);
}

export const coordinatesArbitrary = fc.record({
  latitude: numberBetween(12, 30),
  longitude: numberBetween(73, 92),
});

export const zoomArbitrary = numberBetween(MIN_ZOOM, MAX_ZOOM);

export const cameraArbitrary = fc
  .tuple(coordinatesArbitrary, zoomArbitrary)
  .map(([coordinates, zoom]) => ({
    ...projectCoordinates(coordinates),
    resolution: getResolution(zoom),
  }));
