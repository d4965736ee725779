import fc from 'fast-check';
import {
  fitCamera,
  getScreenOffset,
  panCamera,
  scaleCamera,
} from '../../../src/domain/map/camera';
import {COVERAGE, MAX_ZOOM, MIN_ZOOM} from '../../../src/domain/map/coverage';
import {
  containsPoint,
  getZoom,
  projectCoordinates,
} from '../../../src/domain/map/projection';
import {
  cameraArbitrary,
  coordinatesArbitrary,
  numberBetween,
  PROPERTY_OPTIONS,
} from './arbitraries';

const SCREEN_AREA = {left: -150, top: -200, right: 150, bottom: 150};

function offsetWithin(limit: number) {
  return fc.record({
    x: numberBetween(-limit, limit),
    y: numberBetween(-limit, limit),
  });
}

test('scaling keeps the focal point still', () => {
  fc.assert(
    fc.property(
      cameraArbitrary,
      numberBetween(0.5, 4),
      offsetWithin(50),
      (camera, scale, focalOffset) => {
        const focalPoint = {
          x: camera.x + focalOffset.x * camera.resolution,
          y: camera.y + focalOffset.y * camera.resolution,
        };

        const scaledCamera = scaleCamera(camera, scale, focalOffset);

        const offset = getScreenOffset(scaledCamera, focalPoint);
        expect(offset.x).toBeCloseTo(focalOffset.x, 4);
        expect(offset.y).toBeCloseTo(focalOffset.y, 4);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [1e6, MAX_ZOOM],
  [1e-6, MIN_ZOOM],
])('scaling by %d stops at zoom %d', (scale, expectedZoom) => {
  fc.assert(
    fc.property(cameraArbitrary, camera => {
      const {resolution} = scaleCamera(camera, scale, {x: 0, y: 0});

      expect(getZoom(resolution)).toBeCloseTo(expectedZoom);
    }),
    PROPERTY_OPTIONS,
  );
});

test('panning never moves the centre out of India', () => {
  fc.assert(
    fc.property(cameraArbitrary, offsetWithin(1e5), (camera, translation) =>
      containsPoint(COVERAGE, panCamera(camera, translation)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a fitted camera shows every location inside the screen area', () => {
  const toleratedArea = {left: -151, top: -201, right: 151, bottom: 151};
  fc.assert(
    fc.property(fc.array(coordinatesArbitrary, {minLength: 1}), locations => {
      const camera = fitCamera(locations, SCREEN_AREA, MAX_ZOOM);

      return locations.every(location =>
        containsPoint(
          toleratedArea,
          getScreenOffset(camera, projectCoordinates(location)),
        ),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a camera fitted to one location stops at maxZoom', () => {
  const camera = fitCamera([{latitude: 19, longitude: 73}], SCREEN_AREA, 11);

  expect(getZoom(camera.resolution)).toBeCloseTo(11);
});
