import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePendingAction} from '../hooks/usePendingAction';
import {colors, type ColorName} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'textOnLight',
  outline: 'accent',
  secondary: 'textPrimary',
  danger: 'danger',
  secondaryOnLight: 'textOnLight',
  dangerOnLight: 'textPrimary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is loading. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const {isPending, runAction} = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={labelColor} />}
        <AppText
          variant={size === 'large' ? 'cardTitle' : 'body'}
          weight="semiBold"
          color={labelColor}
          style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          color={colors[labelColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  large: {minHeight: sizes.button, borderRadius: radii.card},
  small: {minHeight: sizes.touchTarget, borderRadius: radii.thumbnail},
  primary: {backgroundColor: colors.accent},
  outline: {borderWidth: 1, borderColor: colors.accent},
  secondary: {backgroundColor: colors.surfaceRaised},
  danger: {backgroundColor: colors.surfaceRaised},
  secondaryOnLight: {borderWidth: 1, borderColor: colors.dividerOnLight},
  dangerOnLight: {backgroundColor: colors.dangerOnLight},
  disabled: {opacity: 0.45},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  hidden: {opacity: 0},
  label: {flexShrink: 1, textAlign: 'center'},
});
