import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface FactTileProps {
  icon: IconName;
  value: string;
  label: string;
}

/** Shares its parent row with other tiles; one with long text is wider. */
export function FactTile({icon, value, label}: FactTileProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.tile}>
      <Icon name={icon} size={20} color="accent" />
      <AppText
        variant="label"
        weight="semiBold"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.text}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: {minWidth: 54, textAlign: 'center'},
});
