import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';

interface TileRowProps<Item> {
  items: readonly Item[];
  renderTile: (item: Item) => ReactElement;
}

/** Scrolls from edge to edge and supplies its own gutter. Distant tiles load no photo. */
export function TileRow<Item extends {id: string}>({
  items,
  renderTile,
}: TileRowProps<Item>) {
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({item}) => renderTile(item)}
      initialNumToRender={3}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
