import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const BACKGROUND_COLORS = {
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  neutral: colors.textSecondary,
  overlay: colors.overlay,
};

export type BadgeTone = keyof typeof BACKGROUND_COLORS;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  accessibilityLabel,
  style,
}: BadgeProps) {
  const color = tone === 'overlay' ? 'textPrimary' : 'textOnLight';
  return (
    <View
      style={[styles.badge, {backgroundColor: BACKGROUND_COLORS[tone]}, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        aria-label={accessibilityLabel}
        variant="caption"
        weight="semiBold"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
  label: {flexShrink: 1},
});
