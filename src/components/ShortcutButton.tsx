import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Touchable} from './Touchable';

interface ShortcutButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

/** Shares its parent row with other shortcuts; one with a long label is wider. */
export function ShortcutButton({
  icon,
  label,
  onPress,
  isActive = false,
}: ShortcutButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <IconCircle
        icon={icon}
        color={isActive ? 'textOnLight' : 'accent'}
        backgroundColor={isActive ? 'accent' : 'surfaceRaised'}
      />
      <AppText variant="caption" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs},
  label: {minWidth: 60, textAlign: 'center'},
});
