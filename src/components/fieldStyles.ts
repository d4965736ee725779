import {StyleSheet} from 'react-native';
import {colors} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {typography} from '../theme/typography';

/** The box and text shared by text, search, select and picker fields. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  disabled: {opacity: 0.5},
  text: {
    ...typography.input,
    flex: 1,
    color: colors.textPrimary,
    includeFontPadding: false,
  },
  placeholder: {color: colors.textSecondary},
});
