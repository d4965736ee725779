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

/** Takes an equal share of its parent row. */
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
  button: {flex: 1, alignItems: 'center', gap: spacing.xs},
  label: {textAlign: 'center'},
});
