import type {BundledAssets} from '../../device/BundledAssets';
import {getTilePath, type TileData, type TileId} from '../../domain/map/tiles';

export interface Tile extends TileData {
  id: TileId;
}

/** More than one tablet screen needs; a tile is at most 85 kB. */
export const MAX_CACHED_TILES = 24;

/** Returns a loader that keeps the most recently used tiles in memory. */
export function createTileLoader(
  bundledAssets: BundledAssets,
): (tileId: TileId) => Promise<Tile> {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const cache = new Map<string, Tile>();

  async function readTile(id: TileId): Promise<Tile> {
    const data: TileData = JSON.parse(
      await bundledAssets.readText(getTilePath(id)),
    );
    return {...data, id};
  }

  return async function loadTile(tileId) {
    const key = getTilePath(tileId);
    const tile = cache.get(key) ?? (await readTile(tileId));
    cache.delete(key);
    cache.set(key, tile);
    for (const staleKey of [...cache.keys()].slice(0, -MAX_CACHED_TILES)) {
      cache.delete(staleKey);
    }
    return tile;
  };
}
