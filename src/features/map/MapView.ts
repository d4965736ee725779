import type {ComponentType} from 'react';
import type {Coordinates} from '../../device/LocationProvider';
import type {MapPin} from '../../domain/map/clusterPins';
import type {BoundingBox} from '../../domain/map/projection';

/** Heights in dp that other UI covers. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  /** The camera moves to show these whenever they change. Empty shows all India. */
  focusLocations: readonly Coordinates[];
  pins: readonly MapPin[];
  /** Never clustered, and moved into view when it changes. */
  selectedPin?: MapPin;
  userLocation?: Coordinates;
  insets: MapInsets;
  onPinPress(pin: MapPin): void;
  /** Receives the pins of a cluster that was pressed at the last zoom. */
  onClusterPress(pins: MapPin[]): void;
  /** Receives the drawn area, which is slightly larger than the viewport. */
  onAreaChange(area: BoundingBox): void;
  onLocatePress(): void;
}

/** A map of India with clustered pins. It fills its parent. */
export type MapView = ComponentType<MapViewProps>;
