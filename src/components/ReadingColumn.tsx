import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const MAX_WIDTH = 720;

interface ReadingColumnProps {
  children: ReactNode;
}

/** Fills a phone, and centres a one-pane screen's content on a tablet. */
export function ReadingColumn({children}: ReadingColumnProps) {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH},
});
