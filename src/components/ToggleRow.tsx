import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 20;

export function ToggleRow({
  label,
  description,
  value,
  onChange,
}: ToggleRowProps) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_SIZE : 0, {duration: 150})},
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View
          style={[styles.thumb, value && styles.checkedThumb, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: {flex: 1},
  track: {
    width: 2 * THUMB_SIZE + 6,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: {backgroundColor: colors.background},
});
