import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../domain/map/projection';
import {mapColors} from '../../theme/mapColors';
import type {MapViewProps} from './MapView';
import {MapViewport} from './MapViewport';

/** Draws the bundled vector tiles, once its container has been measured. */
export function SvgMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map"
      style={styles.container}
      onLayout={({nativeEvent: {layout}}) => {
        // A screen that is covered by another one can report an empty layout.
        if (layout.width > 0 && layout.height > 0) {
          setSize({width: layout.width, height: layout.height});
        }
      }}>
      {size && <MapViewport {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden', backgroundColor: mapColors.land},
});
