import type {Coordinates} from '../../device/LocationProvider';
import {projectCoordinates, type Point} from './projection';

export interface MapPin extends Coordinates {
  id: string;
  name: string;
}

/** One marker. It stands at its first pin, in world units. */
export interface PinCluster extends Point {
  pins: [MapPin, ...MapPin[]];
}

/** The least distance between two markers in dp, so that their touch targets never overlap. */
export const CLUSTER_RADIUS = 62;

/**
 * Adds each pin to the nearest cluster within `CLUSTER_RADIUS`, or starts a new
 * one. A grid with cells of that radius limits the search to nine cells a pin.
 */
export function clusterPins(
  pins: readonly MapPin[],
  resolution: number,
): PinCluster[] {
  const radius = CLUSTER_RADIUS * resolution;
  const columnCount = Math.ceil(1 / radius);
  const neighborOffsets = [-columnCount, 0, columnCount].flatMap(rowOffset => [
    rowOffset - 1,
    rowOffset,
    rowOffset + 1,
  ]);
  const clustersByCell = new Map<number, PinCluster[]>();
  const clusters: PinCluster[] = [];

  function findNearestCluster(
    {x, y}: Point,
    cellIndex: number,
  ): PinCluster | undefined {
    let nearestCluster: PinCluster | undefined;
    let nearestSquaredDistance = radius ** 2;
    for (const offset of neighborOffsets) {
      for (const cluster of clustersByCell.get(cellIndex + offset) ?? []) {
        const squaredDistance = (cluster.x - x) ** 2 + (cluster.y - y) ** 2;
        if (squaredDistance < nearestSquaredDistance) {
          nearestCluster = cluster;
          nearestSquaredDistance = squaredDistance;
        }
      }
    }
    return nearestCluster;
  }

  for (const pin of pins) {
    const point = projectCoordinates(pin);
    const cellIndex =
      Math.floor(point.y / radius) * columnCount + Math.floor(point.x / radius);
    const nearestCluster = findNearestCluster(point, cellIndex);
    if (nearestCluster) {
      nearestCluster.pins.push(pin);
    } else {
      const cluster: PinCluster = {x: point.x, y: point.y, pins: [pin]};
      clusters.push(cluster);
      clustersByCell.set(cellIndex, [
        ...(clustersByCell.get(cellIndex) ?? []),
        cluster,
      ]);
    }
  }
  return clusters;
}
