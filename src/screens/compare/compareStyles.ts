import {StyleSheet} from 'react-native';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

const COLUMN_GAP = 8;

/** The header cards and the table rows share these, which keeps their columns aligned. */
export const compareStyles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 840,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  columns: {flexDirection: 'row', gap: COLUMN_GAP},
  column: {flex: 1},
  cardTop: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  cardBottom: {
    flexGrow: 1,
    paddingVertical: 8,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  cellText: {paddingLeft: spacing.sm},
});
