import type {Coordinates} from '../../device/LocationProvider';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Width of the world in dp at zoom 0. */
const BASE_WORLD_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, in world units: both axes run from 0 to 1, and y grows southwards. */
export function projectCoordinates({latitude, longitude}: Coordinates): Point {
  const mercatorY = Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE));
  return {x: longitude / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI)};
}

export function unprojectPoint({x, y}: Point): Coordinates {
  const mercatorY = (0.5 - y) * 2 * Math.PI;
  return {
    latitude: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    longitude: (x - 0.5) * 360,
  };
}

export function projectBoundingBox(box: BoundingBox): Rectangle {
  const start = projectCoordinates({latitude: box.north, longitude: box.west});
  const end = projectCoordinates({latitude: box.south, longitude: box.east});
  return {left: start.x, top: start.y, right: end.x, bottom: end.y};
}

export function unprojectRectangle(rectangle: Rectangle): BoundingBox {
  const start = unprojectPoint({x: rectangle.left, y: rectangle.top});
  const end = unprojectPoint({x: rectangle.right, y: rectangle.bottom});
  return {
    south: end.latitude,
    west: start.longitude,
    north: start.latitude,
    east: end.longitude,
  };
}

/** Returns the world units that one dp covers at `zoom`. */
export function getResolution(zoom: number): number {
  return 1 / (BASE_WORLD_SIZE * 2 ** zoom);
}

export function getZoom(resolution: number): number {
  return -Math.log2(resolution * BASE_WORLD_SIZE);
}

export function containsPoint(rectangle: Rectangle, {x, y}: Point): boolean {
  return (
    x >= rectangle.left &&
    x <= rectangle.right &&
    y >= rectangle.top &&
    y <= rectangle.bottom
  );
}
