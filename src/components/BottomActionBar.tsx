import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';

interface BottomActionBarProps {
  /** Each direct child takes an equal share of the row. */
  children: ReactNode;
}

/** Goes last in a `Screen`, which supplies the bottom inset. */
export function BottomActionBar({children}: BottomActionBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {Children.map(children, child =>
          child ? <View style={styles.action}>{child}</View> : null,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
  },
  action: {flex: 1},
});
