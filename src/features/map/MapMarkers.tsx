import type {SharedValue} from 'react-native-reanimated';
import type {Coordinates} from '../../device/LocationProvider';
import type {Camera} from '../../domain/map/camera';
import type {MapPin, PinCluster} from '../../domain/map/clusterPins';
import {projectCoordinates} from '../../domain/map/projection';
import {ClusterButton} from './ClusterButton';
import {MapMarker} from './MapMarker';
import {PinButton} from './PinButton';
import {UserLocationDot} from './UserLocationDot';

interface MapMarkersProps {
  clusters: readonly PinCluster[];
  selectedPinId?: string;
  userLocation?: Coordinates;
  liveCamera: SharedValue<Camera>;
  onPinPress(pin: MapPin): void;
  onClusterPress(pins: MapPin[]): void;
}

export function MapMarkers({
  clusters,
  selectedPinId,
  userLocation,
  liveCamera,
  onPinPress,
  onClusterPress,
}: MapMarkersProps) {
  return (
    <>
      {userLocation && (
        <MapMarker
          point={projectCoordinates(userLocation)}
          liveCamera={liveCamera}>
          <UserLocationDot />
        </MapMarker>
      )}
      {clusters.map(({x, y, pins}) => (
        <MapMarker key={pins[0].id} point={{x, y}} liveCamera={liveCamera}>
          {pins.length === 1 ? (
            <PinButton
              name={pins[0].name}
              isSelected={pins[0].id === selectedPinId}
              onPress={() => onPinPress(pins[0])}
            />
          ) : (
            <ClusterButton
              pinCount={pins.length}
              onPress={() => onClusterPress(pins)}
            />
          )}
        </MapMarker>
      ))}
    </>
  );
}
