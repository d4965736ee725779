import {useEffect} from 'react';
import {
  StyleSheet,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

const PULSE_DURATION_MS = 800;

export function Skeleton({
  width,
  height,
  aspectRatio,
  borderRadius = radii.thumbnail,
  style,
}: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        {width, height, aspectRatio, borderRadius},
        style,
        pulseStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: {backgroundColor: colors.surfaceRaised},
});
