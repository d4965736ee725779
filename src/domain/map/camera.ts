import {getBounds} from 'geolib';
import type {Coordinates} from '../../device/LocationProvider';
import {COVERAGE, MAX_ZOOM, MIN_ZOOM} from './coverage';
import {
  getResolution,
  projectBoundingBox,
  type BoundingBox,
  type Point,
  type Rectangle,
  type Size,
} from './projection';

/**
 * The viewport's centre in world units, and the world units per dp. Unlike a
 * zoom level, `resolution` interpolates linearly together with `x` and `y`, so
 * an animation between two cameras keeps its focal point still.
 */
export interface Camera extends Point {
  resolution: number;
}

const MIN_RESOLUTION = getResolution(MAX_ZOOM);
const MAX_RESOLUTION = getResolution(MIN_ZOOM);

// A worklet captures its callees when it is defined, so callees come first.
function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function clampCamera({x, y, resolution}: Camera): Camera {
  'worklet';
  return {
    x: clamp(x, COVERAGE.left, COVERAGE.right),
    y: clamp(y, COVERAGE.top, COVERAGE.bottom),
    resolution: clamp(resolution, MIN_RESOLUTION, MAX_RESOLUTION),
  };
}

/** Returns the position of `worldPoint` in dp from the viewport's centre. */
export function getScreenOffset(camera: Camera, worldPoint: Point): Point {
  'worklet';
  return {
    x: (worldPoint.x - camera.x) / camera.resolution,
    y: (worldPoint.y - camera.y) / camera.resolution,
  };
}

/** Moves the map's content by `translation` dp. */
export function panCamera(camera: Camera, translation: Point): Camera {
  'worklet';
  return clampCamera({
    x: camera.x - translation.x * camera.resolution,
    y: camera.y - translation.y * camera.resolution,
    resolution: camera.resolution,
  });
}

/** Magnifies by `scale` around `focalOffset`, in dp from the viewport's centre. */
export function scaleCamera(
  camera: Camera,
  scale: number,
  focalOffset: Point,
): Camera {
  'worklet';
  const resolution = clamp(
    camera.resolution / scale,
    MIN_RESOLUTION,
    MAX_RESOLUTION,
  );
  return clampCamera({
    x: camera.x + focalOffset.x * (camera.resolution - resolution),
    y: camera.y + focalOffset.y * (camera.resolution - resolution),
    resolution,
  });
}

/** Returns the world rectangle that an area of `size` dp shows. */
export function getWorldRectangle(camera: Camera, size: Size): Rectangle {
  const halfWidth = (size.width / 2) * camera.resolution;
  const halfHeight = (size.height / 2) * camera.resolution;
  return {
    left: camera.x - halfWidth,
    top: camera.y - halfHeight,
    right: camera.x + halfWidth,
    bottom: camera.y + halfHeight,
  };
}

function getBoundingBox(locations: readonly Coordinates[]): BoundingBox {
  const {minLat, minLng, maxLat, maxLng} = getBounds([...locations]);
  return {south: minLat, west: minLng, north: maxLat, east: maxLng};
}

/**
 * Returns the closest camera, up to `maxZoom`, that shows every one of
 * `locations` inside `screenArea`, given in dp from the viewport's centre.
 */
export function fitCamera(
  locations: readonly Coordinates[],
  screenArea: Rectangle,
  maxZoom: number,
): Camera {
  const {left, top, right, bottom} = projectBoundingBox(
    getBoundingBox(locations),
  );
  const resolution = clamp(
    Math.max(
      (right - left) / Math.max(screenArea.right - screenArea.left, 1),
      (bottom - top) / Math.max(screenArea.bottom - screenArea.top, 1),
    ),
    getResolution(maxZoom),
    MAX_RESOLUTION,
  );
  return panCamera(
    {x: (left + right) / 2, y: (top + bottom) / 2, resolution},
    {
      x: (screenArea.left + screenArea.right) / 2,
      y: (screenArea.top + screenArea.bottom) / 2,
    },
  );
}
