import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';

interface CountBadgeProps {
  count: number;
}

const MAX_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({count}: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="caption" weight="semiBold" color="textOnLight">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
