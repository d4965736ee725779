import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {radii} from '../theme/metrics';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  style,
}: ProgressBarProps) {
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  fill: {height: '100%'},
});
