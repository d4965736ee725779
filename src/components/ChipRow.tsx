import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';

interface ChipRowProps {
  children: ReactNode;
}

/** Scrolls from edge to edge and supplies its own gutter. */
export function ChipRow({children}: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {gap: 8, paddingHorizontal: spacing.gutter},
});
