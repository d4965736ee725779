import fc from 'fast-check';
import {placeLabels} from '../../../src/domain/map/placeLabels';
import type {Rectangle} from '../../../src/domain/map/projection';
import {PROPERTY_OPTIONS, zoomArbitrary} from './arbitraries';

const OPTIONS = {
  zoom: 11,
  area: {left: 0, top: 0, right: 400, bottom: 400},
  obstacles: [],
};
const PIN_BOX = {left: 183, top: 183, right: 217, bottom: 217};
const CITY = {name: 'Mumbai', rank: 0, x: 200, y: 200};
const LOCALITY = {name: 'Kurla', rank: 5, x: 205, y: 200};

const labelsArbitrary = fc.array(
  fc.record({
    name: fc.string({minLength: 3, maxLength: 20}),
    rank: fc.integer({min: 0, max: 7}),
    x: fc.integer({min: 0, max: 400}),
    y: fc.integer({min: 0, max: 400}),
  }),
  {maxLength: 80, size: 'max'},
);

function areDisjoint(first: Rectangle, second: Rectangle) {
  return (
    Math.max(first.left, second.left) >= Math.min(first.right, second.right) ||
    Math.max(first.top, second.top) >= Math.min(first.bottom, second.bottom)
  );
}

test('no label overlaps another label or an obstacle', () => {
  fc.assert(
    fc.property(labelsArbitrary, zoomArbitrary, (labels, zoom) => {
      const placedLabels = placeLabels(labels, {
        ...OPTIONS,
        zoom,
        obstacles: [PIN_BOX],
      });

      const boxes = [PIN_BOX, ...placedLabels.map(label => label.box)];
      return boxes.every((box, index) =>
        boxes.slice(index + 1).every(other => areDisjoint(box, other)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a city takes precedence over a locality at the same position', () => {
  expect(placeLabels([LOCALITY, CITY], OPTIONS)).toMatchObject([CITY]);
});

test('omits localities at state zoom', () => {
  expect(placeLabels([LOCALITY], {...OPTIONS, zoom: 7})).toEqual([]);
});

test('omits labels outside the area', () => {
  expect(placeLabels([{...CITY, x: 401}], OPTIONS)).toEqual([]);
});

test('moves a city name below the pin that covers it', () => {
  const [label] = placeLabels([CITY], {...OPTIONS, obstacles: [PIN_BOX]});

  expect(label?.box.top).toBeGreaterThanOrEqual(PIN_BOX.bottom);
});
