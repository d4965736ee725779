import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'textPrimary',
  raised: 'textPrimary',
  overlay: 'textPrimary',
  light: 'background',
  accent: 'textOnLight',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Overrides the icon colour of `variant`. */
  color?: ColorName;
  hasBadge?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  hasBadge = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {backgroundColor: 'transparent'},
  raised: {backgroundColor: colors.surfaceRaised},
  overlay: {backgroundColor: colors.overlay},
  light: {backgroundColor: colors.surfaceLight},
  accent: {backgroundColor: colors.accent},
  disabled: {opacity: 0.45},
  badge: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
