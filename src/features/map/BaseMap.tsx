import {StyleSheet} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {getScreenOffset, type Camera} from '../../domain/map/camera';
import type {PinCluster} from '../../domain/map/clusterPins';
import {TileLabels} from './TileLabels';
import {TileShapes} from './TileShapes';
import type {MapFrame} from './useMapFrame';

interface BaseMapProps {
  frame: MapFrame;
  liveCamera: SharedValue<Camera>;
  clusters: readonly PinCluster[];
}

/** A drawing that a long zoom magnifies this much is unrecognisable, so it fades out. */
const FADE_SCALES = [3, 12];

/**
 * Android rasterises an Svg to a bitmap of its size, so the map is one Svg
 * little larger than the viewport, and gestures only transform that bitmap.
 * Key it by `frame.id`: a new drawing and its transform must mount together.
 */
export function BaseMap({frame, liveCamera, clusters}: BaseMapProps) {
  const frameCamera = frame.camera;
  const transformStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const offset = getScreenOffset(camera, frameCamera);
    const scale = frameCamera.resolution / camera.resolution;
    return {
      opacity: interpolate(scale, FADE_SCALES, [1, 0], Extrapolation.CLAMP),
      transform: [{translateX: offset.x}, {translateY: offset.y}, {scale}],
    };
  });
  // Centred, so that it stays under its pins while a rotation redraws it.
  const centringStyle = {
    marginLeft: -frame.size.width / 2,
    marginTop: -frame.size.height / 2,
  };

  return (
    <Animated.View
      aria-hidden
      style={[styles.frame, frame.size, centringStyle, transformStyle]}>
      <TileShapes frame={frame} />
      <TileLabels frame={frame} clusters={clusters} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    pointerEvents: 'none',
  },
});
