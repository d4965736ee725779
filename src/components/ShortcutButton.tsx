import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePendingAction} from '../hooks/usePendingAction';
import {colors} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Touchable} from './Touchable';

interface ShortcutButtonProps {
  icon: IconName;
  label: string;
  /** While a returned promise is pending, a spinner replaces the icon. */
  onPress: () => unknown;
  isActive?: boolean;
}

/** Shares its parent row with other shortcuts; one with a long label is wider. */
export function ShortcutButton({
  icon,
  label,
  onPress,
  isActive = false,
}: ShortcutButtonProps) {
  const {isPending, runAction} = usePendingAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={runAction}
      style={styles.button}>
      {isPending ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <IconCircle
          icon={icon}
          color={isActive ? 'textOnLight' : 'accent'}
          backgroundColor={isActive ? 'accent' : 'surfaceRaised'}
        />
      )}
      <AppText variant="caption" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs},
  spinner: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  label: {minWidth: 60, textAlign: 'center'},
});
