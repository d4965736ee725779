import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView, type Edge} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';

interface ScreenProps {
  children: ReactNode;
  /** Edges without a safe-area inset: `bottom` above the tab bar, `top` under a full-bleed photo. */
  excludedEdges?: readonly Edge[];
}

const EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

export function Screen({children, excludedEdges = []}: ScreenProps) {
  return (
    <SafeAreaView
      edges={EDGES.filter(edge => !excludedEdges.includes(edge))}
      style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
});
