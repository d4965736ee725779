import {useMemo} from 'react';
import {
  clusterPins,
  type MapPin,
  type PinCluster,
} from '../../domain/map/clusterPins';
import {
  containsPoint,
  getResolution,
  projectCoordinates,
  type Rectangle,
} from '../../domain/map/projection';

/** Clusters change only at these steps of zoom, so a small pinch keeps them. */
const ZOOM_STEP = 0.25;

/** Returns the markers inside the world rectangle `area`, with `selectedPin` last. */
export function useVisibleClusters(
  pins: readonly MapPin[],
  selectedPin: MapPin | undefined,
  zoom: number,
  area: Rectangle,
): PinCluster[] {
  const resolution = getResolution(Math.round(zoom / ZOOM_STEP) * ZOOM_STEP);
  const clusters = useMemo(
    () => clusterPins(pins, resolution),
    [pins, resolution],
  );

  return useMemo(() => {
    const visibleClusters = clusters.filter(cluster =>
      containsPoint(area, cluster),
    );
    if (!selectedPin) {
      return visibleClusters;
    }
    // Removing the pin after clustering leaves the other markers as they were.
    const otherClusters = visibleClusters.flatMap((cluster): PinCluster[] => {
      const [firstPin, ...otherPins] = cluster.pins.filter(
        pin => pin.id !== selectedPin.id,
      );
      return firstPin
        ? [{...projectCoordinates(firstPin), pins: [firstPin, ...otherPins]}]
        : [];
    });
    return [
      ...otherClusters,
      {...projectCoordinates(selectedPin), pins: [selectedPin]},
    ];
  }, [clusters, selectedPin, area]);
}
