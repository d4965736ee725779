import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';

/** Replaces the library's handle, which has an untranslated accessibility label. */
export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.5,
  },
});
