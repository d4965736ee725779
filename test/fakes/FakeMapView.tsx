import {useEffect} from 'react';
import {Pressable, View} from 'react-native';
import type {MapViewProps} from '../../src/features/map/MapView';

const COUNTRY_AREA = {south: 6.5, west: 68, north: 37.2, east: 97.5};

/**
 * Shows all India at once: a button for each pin, and one cluster button that
 * holds every pin.
 */
export function FakeMapView({
  pins,
  selectedPin,
  onPinPress,
  onClusterPress,
  onAreaChange,
  onLocatePress,
}: MapViewProps) {
  useEffect(() => {
    onAreaChange(COUNTRY_AREA);
  }, [onAreaChange]);

  return (
    <View testID="map">
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={`Pin: ${pin.name}`}
          aria-selected={pin.id === selectedPin?.id}
          onPress={() => onPinPress(pin)}
        />
      ))}
      <Pressable
        role="button"
        aria-label="Cluster"
        onPress={() => onClusterPress([...pins])}
      />
      <Pressable
        role="button"
        aria-label="Use my location"
        onPress={onLocatePress}
      />
    </View>
  );
}
