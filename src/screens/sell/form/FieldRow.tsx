import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme/metrics';

/** Lays out its children as columns of equal width. */
export function FieldRow({children}: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1, gap: spacing.xs},
});
