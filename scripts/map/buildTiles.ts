import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {FeatureCollection, MultiLineString} from 'geojson';
import GeoJSONVT from 'geojson-vt';
import {MAX_ZOOM} from '../../src/domain/map/coverage';
import {getLabelMinZoom} from '../../src/domain/map/placeLabels';
import {
  getLevelRectangle,
  getTilePath,
  listTileIds,
  TILE_EXTENT,
  TILE_LEVELS,
  type LayerName,
  type TileData,
  type TileId,
} from '../../src/domain/map/tiles';
import {encodePath} from './encodePath';

interface LayerSource {
  name: LayerName;
  fileName: string;
  /** Converts polygons to lines: a clipped polygon has edges along the tile's border. */
  isOutline?: boolean;
  minZoom?: number;
  /** Exclusive. */
  maxZoom?: number;
}

// The borders are too coarse to draw from zoom 8.
const LAYER_SOURCES: LayerSource[] = [
  {name: 'country', fileName: 'outline', maxZoom: 8},
  {name: 'countryBorder', fileName: 'outline', isOutline: true, maxZoom: 8},
  {name: 'stateBorders', fileName: 'states', isOutline: true, maxZoom: 8},
  {name: 'urbanAreas', fileName: 'urban-areas', minZoom: 6},
  {name: 'highways', fileName: 'highways', minZoom: 6},
  {name: 'railways', fileName: 'railways', minZoom: 8},
  {name: 'rivers', fileName: 'rivers'},
  {name: 'lakes', fileName: 'lakes'},
  {name: 'sea', fileName: 'sea'},
  {name: 'coast', fileName: 'sea', isOutline: true},
];

/** Simplification tolerances in tile units. The last level is magnified most. */
const OVERVIEW_TOLERANCE = 5;
const DETAIL_TOLERANCE = 1;
/** Shapes extend past the tile's edge, so that neighbouring fills leave no seam. */
const SHAPE_BUFFER = 16;
const POINT_FEATURE = 1;
const POLYGON_FEATURE = 3;

/** Returns each tile's JSON by its path relative to `bundled-assets/`. */
export function buildTiles(sourceDirectory: string): Map<string, string> {
  function readLayer(fileName: string): FeatureCollection {
    const filePath = path.join(sourceDirectory, `${fileName}.geojson`);
    return JSON.parse(readFileSync(filePath, 'utf8'));
  }

  const labelIndex = new GeoJSONVT(readLayer('labels'), {
    extent: TILE_EXTENT,
    buffer: 0,
  });
  const tiles = new Map<string, string>();

  TILE_LEVELS.forEach((level, levelIndex) => {
    const nextLevel = TILE_LEVELS.at(levelIndex + 1);
    const tolerance = nextLevel ? OVERVIEW_TOLERANCE : DETAIL_TOLERANCE;
    const layers = LAYER_SOURCES.filter(
      ({minZoom = 0, maxZoom = MAX_ZOOM}) =>
        level.minZoom >= minZoom && level.minZoom < maxZoom,
    ).map(({name, fileName, isOutline}) => ({
      name,
      index: new GeoJSONVT(
        isOutline ? extractOutlines(readLayer(fileName)) : readLayer(fileName),
        {extent: TILE_EXTENT, buffer: SHAPE_BUFFER, tolerance},
      ),
    }));

    for (const tileId of listTileIds(level, getLevelRectangle(level))) {
      const tile: TileData = {
        paths: Object.fromEntries(
          layers
            .map(({name, index}) => [name, extractPath(index, tileId)])
            .filter(([, pathData]) => pathData !== ''),
        ),
        labels: extractLabels(labelIndex, tileId).filter(
          ([, rank]) =>
            getLabelMinZoom(rank) < (nextLevel?.minZoom ?? MAX_ZOOM),
        ),
      };
      tiles.set(getTilePath(tileId), JSON.stringify(tile));
    }
  });
  return tiles;
}

function extractOutlines({features}: FeatureCollection): MultiLineString {
  const rings = features.flatMap(({geometry}) => {
    if (geometry.type === 'MultiPolygon') {
      return geometry.coordinates.flat();
    }
    return geometry.type === 'Polygon' ? geometry.coordinates : [];
  });
  return {type: 'MultiLineString', coordinates: rings};
}

function extractPath(index: GeoJSONVT, {z, x, y}: TileId): string {
  return (index.getTile(z, x, y)?.features ?? [])
    .flatMap(feature =>
      feature.type === POINT_FEATURE
        ? []
        : feature.geometry.map(points =>
            encodePath(points, feature.type === POLYGON_FEATURE),
          ),
    )
    .join('');
}

function extractLabels(
  index: GeoJSONVT,
  {z, x, y}: TileId,
): TileData['labels'] {
  return (index.getTile(z, x, y)?.features ?? []).flatMap(feature =>
    feature.type === POINT_FEATURE
      ? feature.geometry.map((position): TileData['labels'][number] => [
          String(feature.tags?.name),
          Number(feature.tags?.rank),
          ...position,
        ])
      : [],
  );
}
