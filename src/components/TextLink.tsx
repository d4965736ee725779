import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import type {TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  variant?: TextVariant;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  color = 'accent',
  variant = 'body',
  isDisabled = false,
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.link, isDisabled && styles.disabled]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={variant}
        weight="medium"
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
