import fc from 'fast-check';
import {
  getResolution,
  getZoom,
  projectCoordinates,
  unprojectPoint,
} from '../../../src/domain/map/projection';
import {
  coordinatesArbitrary,
  PROPERTY_OPTIONS,
  zoomArbitrary,
} from './arbitraries';

test('projects Mumbai into the standard web map tile 10/719/456', () => {
  const {x, y} = projectCoordinates({latitude: 19.0728, longitude: 72.8826});

  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([719, 456]);
});

test('unprojecting a projected location returns that location', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, coordinates => {
      const result = unprojectPoint(projectCoordinates(coordinates));

      expect(result.latitude).toBeCloseTo(coordinates.latitude, 8);
      expect(result.longitude).toBeCloseTo(coordinates.longitude, 8);
    }),
    PROPERTY_OPTIONS,
  );
});

test('getZoom inverts getResolution', () => {
  fc.assert(
    fc.property(zoomArbitrary, zoom => {
      expect(getZoom(getResolution(zoom))).toBeCloseTo(zoom, 8);
    }),
    PROPERTY_OPTIONS,
  );
});
