import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Touchable} from './Touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  count?: number;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function MenuRow({
  icon,
  label,
  onPress,
  value,
  count = 0,
  isDestructive = false,
  isDisabled = false,
}: MenuRowProps) {
  return (
    <Touchable
      aria-label={[label, value, count].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}>
      <IconCircle
        icon={icon}
        diameter={38}
        color={isDestructive ? 'dangerOnLight' : 'background'}
        backgroundColor="surfaceLight"
      />
      <AppText
        variant="input"
        color={isDestructive ? 'danger' : 'textPrimary'}
        style={styles.label}>
        {label}
      </AppText>
      {value ? (
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      ) : null}
      <CountBadge count={count} />
      <Icon name="chevron-right" size={20} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 8,
  },
  disabled: {opacity: 0.45},
  label: {flex: 1},
});
