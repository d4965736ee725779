import type {BoundingBox} from './projection';

/**
 * Returns `loadedBox` if it contains `area`. Otherwise returns `area` grown to
 * whole degrees, so that small pans and other users share one request.
 */
export function expandBoundingBox(
  loadedBox: BoundingBox | undefined,
  area: BoundingBox,
): BoundingBox {
  const box = {
    south: Math.floor(area.south),
    west: Math.max(Math.floor(area.west), -180),
    north: Math.ceil(area.north),
    east: Math.min(Math.ceil(area.east), 180),
  };
  const isContained =
    loadedBox !== undefined &&
    box.south >= loadedBox.south &&
    box.west >= loadedBox.west &&
    box.north <= loadedBox.north &&
    box.east <= loadedBox.east;
  return isContained ? loadedBox : box;
}
