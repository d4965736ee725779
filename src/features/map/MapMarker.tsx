import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {getScreenOffset, type Camera} from '../../domain/map/camera';
import type {Point} from '../../domain/map/projection';

interface MapMarkerProps {
  /** In world units. */
  point: Point;
  liveCamera: SharedValue<Camera>;
  children: ReactNode;
}

const MARKER_BOX_SIZE = 96;

/** Centres `children` on `point` at a constant size while the camera moves. */
export function MapMarker({
  point: {x, y},
  liveCamera,
  children,
}: MapMarkerProps) {
  const positionStyle = useAnimatedStyle(() => {
    const offset = getScreenOffset(liveCamera.get(), {x, y});
    return {transform: [{translateX: offset.x}, {translateY: offset.y}]};
  });

  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    marginLeft: -MARKER_BOX_SIZE / 2,
    marginTop: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
