import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ListState} from '../hooks/QueryState';
import {useKeepListAtTop} from '../hooks/useKeepListAtTop';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../theme/metrics';
import {Button} from './Button';
import {MessageState, type MessageStateProps} from './MessageState';
import {QueryContent} from './QueryContent';
import {SkeletonRows} from './SkeletonRows';
import {Spinner} from './Spinner';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: ListState<Item>;
  errorTitle: string;
  emptyState: MessageStateProps;
  skeleton?: ReactNode;
}

/** A list of cards with its loading, error and empty states, pull to refresh and paging. */
export function PagedList<Item extends {id: string}>({
  list,
  errorTitle,
  emptyState,
  skeleton = <SkeletonRows />,
  ...listProps
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(list.refetch);
  const listBindings = useKeepListAtTop<Item>(list.data?.[0]?.id);
  return (
    <QueryContent query={list} skeleton={skeleton} errorTitle={errorTitle}>
      {items =>
        items.length === 0 ? (
          <ScrollView
            refreshControl={refreshControl}
            contentContainerStyle={styles.emptyContent}>
            <MessageState {...emptyState} />
          </ScrollView>
        ) : (
          <FlashList
            {...listBindings}
            data={items}
            keyExtractor={getItemId}
            refreshControl={refreshControl}
            onEndReached={list.fetchNextPage}
            onEndReachedThreshold={1}
            ItemSeparatorComponent={RowSeparator}
            ListFooterComponent={<PagingFooter list={list} />}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            {...listProps}
          />
        )
      }
    </QueryContent>
  );
}

function getItemId(item: {id: string}): string {
  return item.id;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function PagingFooter({list}: {list: ListState<unknown>}) {
  const {t} = useTranslation();
  if (!list.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {list.isFetching ? (
        <Spinner />
      ) : (
        <Button
          variant="outline"
          size="small"
          label={t(
            list.isNextPageFailed ? 'common.retry' : 'navigation.loadMore',
          )}
          onPress={list.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the Sell button, which overlaps the list.
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: 2 * spacing.gutter,
  },
  emptyContent: {flexGrow: 1},
  separator: {height: spacing.sm},
  footer: {alignItems: 'center', justifyContent: 'center', minHeight: 70},
});
