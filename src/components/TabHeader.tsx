import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({title, trailing}: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
  },
  title: {flex: 1},
});
