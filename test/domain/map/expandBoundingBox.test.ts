import {expandBoundingBox} from '../../../src/domain/map/expandBoundingBox';

const MUMBAI_AREA = {south: 18.9, west: 72.7, north: 19.3, east: 72.99};
const MUMBAI_BOX = {south: 18, west: 72, north: 20, east: 73};

test('grows an area to whole degrees', () => {
  expect(expandBoundingBox(undefined, MUMBAI_AREA)).toEqual(MUMBAI_BOX);
});

test('keeps a loaded box that contains the area', () => {
  const countryBox = {south: 6, west: 68, north: 38, east: 98};

  expect(expandBoundingBox(countryBox, MUMBAI_AREA)).toBe(countryBox);
});

test('replaces a loaded box that the area has left', () => {
  const box = expandBoundingBox(MUMBAI_BOX, {...MUMBAI_AREA, east: 73.1});

  expect(box).toEqual({...MUMBAI_BOX, east: 74});
});
