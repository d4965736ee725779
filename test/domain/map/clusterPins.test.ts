import fc from 'fast-check';
import {CLUSTER_RADIUS, clusterPins} from '../../../src/domain/map/clusterPins';
import {MAX_ZOOM, MIN_ZOOM} from '../../../src/domain/map/coverage';
import {
  getResolution,
  projectCoordinates,
  type Point,
} from '../../../src/domain/map/projection';
import {numberBetween, PROPERTY_OPTIONS, zoomArbitrary} from './arbitraries';

const pinsArbitrary = fc
  .array(
    fc.record({
      latitude: numberBetween(19, 20),
      longitude: numberBetween(73, 74),
    }),
    {maxLength: 60, size: 'max'},
  )
  .map(locations =>
    locations.map((location, index) => ({
      ...location,
      id: String(index),
      name: `Dealer ${index}`,
    })),
  );
const resolutionArbitrary = zoomArbitrary.map(getResolution);

function measureDistance(first: Point, second: Point, resolution: number) {
  return Math.hypot(first.x - second.x, first.y - second.y) / resolution;
}

test('puts every pin in exactly one cluster', () => {
  fc.assert(
    fc.property(pinsArbitrary, resolutionArbitrary, (pins, resolution) => {
      const clusteredIds = clusterPins(pins, resolution).flatMap(cluster =>
        cluster.pins.map(pin => pin.id),
      );

      expect(clusteredIds.sort()).toEqual(pins.map(pin => pin.id).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps markers at least CLUSTER_RADIUS apart', () => {
  fc.assert(
    fc.property(pinsArbitrary, resolutionArbitrary, (pins, resolution) => {
      const clusters = clusterPins(pins, resolution);

      return clusters.every((cluster, index) =>
        clusters
          .slice(index + 1)
          .every(
            other =>
              measureDistance(cluster, other, resolution) >= CLUSTER_RADIUS,
          ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps every pin within CLUSTER_RADIUS of its marker', () => {
  fc.assert(
    fc.property(pinsArbitrary, resolutionArbitrary, (pins, resolution) =>
      clusterPins(pins, resolution).every(cluster =>
        cluster.pins.every(
          pin =>
            measureDistance(cluster, projectCoordinates(pin), resolution) <
            CLUSTER_RADIUS,
        ),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [MIN_ZOOM, 1],
  [MAX_ZOOM, 2],
])('at zoom %d, Andheri and Bandra make %d marker(s)', (zoom, markerCount) => {
  const pins = [
    {id: '1', name: 'Andheri', latitude: 19.119, longitude: 72.847},
    {id: '2', name: 'Bandra', latitude: 19.06, longitude: 72.836},
  ];

  expect(clusterPins(pins, getResolution(zoom))).toHaveLength(markerCount);
});
