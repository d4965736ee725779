import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsTwoPane} from '../hooks/useIsTwoPane';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {Icon} from './Icon';

interface TwoPaneProps {
  list: ReactNode;
  /** Rendered only when `useIsTwoPane` is true. */
  detail: ReactNode;
}

/** The list stays mounted when a rotation adds or removes the detail pane. */
export function TwoPane({list, detail}: TwoPaneProps) {
  const isTwoPane = useIsTwoPane();
  return (
    <View style={styles.panes}>
      <View style={isTwoPane ? styles.listPane : styles.flexiblePane}>
        {list}
      </View>
      {isTwoPane && (
        <View style={styles.flexiblePane}>{detail || <EmptyPane />}</View>
      )}
    </View>
  );
}

function EmptyPane() {
  return (
    <View style={styles.emptyPane}>
      <Icon name="two-wheeler" size={96} color="surface" />
      <Icon name="directions-car" size={96} color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  listPane: {
    width: '38%',
    minWidth: 260,
    maxWidth: 400,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  emptyPane: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
  flexiblePane: {flex: 1},
});
