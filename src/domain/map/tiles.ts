import {COVERAGE, MIN_ZOOM} from './coverage';
import {getResolution, type Rectangle} from './projection';

export type LayerName =
  | 'country'
  | 'urbanAreas'
  | 'rivers'
  | 'lakes'
  | 'railways'
  | 'highways'
  | 'stateBorders'
  | 'countryBorder'
  | 'sea'
  | 'coast';

/** The content of one tile file. Positions run from 0 to `TILE_EXTENT`. */
export interface TileData {
  /** SVG path data for each layer that is not empty. */
  paths: Partial<Record<LayerName, string>>;
  labels: [name: string, rank: number, x: number, y: number][];
}

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export interface TileLevel {
  /** The zoom of the tile grid, which has 2^z columns. */
  z: number;
  /** The camera zoom from which this level is drawn. */
  minZoom: number;
}

export const TILE_EXTENT = 8192;

export const TILE_LEVELS = [
  {z: 3, minZoom: MIN_ZOOM},
  {z: 5, minZoom: 6},
  {z: 7, minZoom: 8},
] as const satisfies readonly TileLevel[];

/** Tiles extend this many dp past `COVERAGE`: half of a large tablet's screen. */
const COVERAGE_MARGIN = 700;

export function getTileLevel(zoom: number): TileLevel {
  return TILE_LEVELS.reduce<TileLevel>(
    (selected, level) => (zoom >= level.minZoom ? level : selected),
    TILE_LEVELS[0],
  );
}

/** Returns the world rectangle for which `level` has tiles. */
export function getLevelRectangle(level: TileLevel): Rectangle {
  const margin = COVERAGE_MARGIN * getResolution(level.minZoom);
  return {
    left: COVERAGE.left - margin,
    top: COVERAGE.top - margin,
    right: COVERAGE.right + margin,
    bottom: COVERAGE.bottom + margin,
  };
}

/** Lists the bundled tiles of `level` that intersect the world rectangle `area`. */
export function listTileIds(level: TileLevel, area: Rectangle): TileId[] {
  const limit = getLevelRectangle(level);
  const getIndex = (position: number): number =>
    Math.floor(position * 2 ** level.z);
  const firstColumn = getIndex(Math.max(area.left, limit.left));
  const lastColumn = getIndex(Math.min(area.right, limit.right));
  const firstRow = getIndex(Math.max(area.top, limit.top));
  const lastRow = getIndex(Math.min(area.bottom, limit.bottom));

  const tileIds: TileId[] = [];
  for (let x = firstColumn; x <= lastColumn; x++) {
    for (let y = firstRow; y <= lastRow; y++) {
      tileIds.push({z: level.z, x, y});
    }
  }
  return tileIds;
}

/** Returns the tile's path relative to `bundled-assets/`. */
export function getTilePath({z, x, y}: TileId): string {
  return `map/${z}/${x}-${y}.json`;
}
