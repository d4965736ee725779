import {
  createTileLoader,
  MAX_CACHED_TILES,
} from '../../../src/features/map/createTileLoader';
import {createFakeBundledAssets} from '../../fakes/createFakeBundledAssets';

const TILE_ID = {z: 7, x: 89, y: 57};

function createSpiedLoader() {
  const bundledAssets = createFakeBundledAssets();
  const readText = jest.spyOn(bundledAssets, 'readText');
  return {loadTile: createTileLoader(bundledAssets), readText};
}

test('reads a tile once while it is cached', async () => {
  const {loadTile, readText} = createSpiedLoader();
  await loadTile(TILE_ID);

  await loadTile(TILE_ID);

  expect(readText).toHaveBeenCalledTimes(1);
});

test('evicts the least recently used tile when the cache is full', async () => {
  const {loadTile, readText} = createSpiedLoader();
  await loadTile(TILE_ID);
  for (let index = 0; index < MAX_CACHED_TILES; index++) {
    await loadTile({z: 7, x: 90 + (index % 6), y: 52 + Math.floor(index / 6)});
  }
  readText.mockClear();

  await loadTile(TILE_ID);

  expect(readText).toHaveBeenCalledTimes(1);
});

test('does not cache a failed read', async () => {
  const {loadTile, readText} = createSpiedLoader();
  readText.mockRejectedValueOnce(new Error('EIO'));
  await expect(loadTile(TILE_ID)).rejects.toThrow('EIO');

  await expect(loadTile(TILE_ID)).resolves.toMatchObject({id: TILE_ID});
});
