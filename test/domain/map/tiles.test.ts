import {existsSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {getWorldRectangle} from '../../../src/domain/map/camera';
import {getZoom} from '../../../src/domain/map/projection';
import {
  getLevelRectangle,
  getTileLevel,
  getTilePath,
  listTileIds,
  TILE_LEVELS,
} from '../../../src/domain/map/tiles';
import {cameraArbitrary, PROPERTY_OPTIONS} from './arbitraries';

const ASSETS_DIRECTORY = path.join(__dirname, '../../../bundled-assets');

test.each(TILE_LEVELS)('bundles every tile of level $z', level => {
  const missingPaths = listTileIds(level, getLevelRectangle(level))
    .map(getTilePath)
    .filter(tilePath => !existsSync(path.join(ASSETS_DIRECTORY, tilePath)));

  expect(missingPaths).toEqual([]);
});

test('a phone screen needs between 1 and 12 tiles', () => {
  fc.assert(
    fc.property(cameraArbitrary, camera => {
      const tileCount = listTileIds(
        getTileLevel(getZoom(camera.resolution)),
        getWorldRectangle(camera, {width: 700, height: 1200}),
      ).length;

      return tileCount >= 1 && tileCount <= 12;
    }),
    PROPERTY_OPTIONS,
  );
});
