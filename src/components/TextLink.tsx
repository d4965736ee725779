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
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  color = 'accent',
  variant = 'body',
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}>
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
  label: {flexShrink: 1},
});
