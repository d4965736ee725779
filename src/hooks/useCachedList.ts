import {useIsFocused} from '@react-navigation/native';
import type {
  TypedUseInfiniteQueryState,
  TypedUseInfiniteQuerySubscription,
} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {toApiFailure} from '../api/ApiFailure';
import type {Page} from '../api/apiTypes';
import type {ApiBaseQuery} from '../api/baseApi';
import type {ListState, QueryOptions} from './QueryState';
import {createSubscriptionOptions, useScreenReturn} from './refetchPolicy';
import {usePersistedResponse} from './usePersistedResponse';

interface ListEndpoint<Argument, Item> {
  name: string;
  Types: {QueryArg: Argument; ResultType: Page<Item>};
  useInfiniteQueryState: NoInfer<
    TypedUseInfiniteQueryState<
      Page<Item>,
      Argument,
      string | null,
      ApiBaseQuery
    >
  >;
  useInfiniteQuerySubscription: NoInfer<
    TypedUseInfiniteQuerySubscription<
      Page<Item>,
      Argument,
      string | null,
      ApiBaseQuery
    >
  >;
}

/**
 * Reads a keyset-paged list and persists its first page. It refetches by itself only
 * while one page is loaded, because a refetch costs one request for each loaded page.
 */
export function useCachedList<Argument, Item extends {id: string}>(
  endpoint: ListEndpoint<Argument, Item>,
  argument: NoInfer<Argument>,
  {skip = false, pollingIntervalMs, isPersisted = true}: QueryOptions = {},
): ListState<Item> {
  const isScreenFocused = useIsFocused();
  const state = endpoint.useInfiniteQueryState(argument, {skip});
  const pages = state.currentData?.pages;
  const pageCount = pages?.length ?? 0;
  const subscription = endpoint.useInfiniteQuerySubscription(argument, {
    skip,
    refetchCachedPages: false,
    ...createSubscriptionOptions(
      isScreenFocused && pageCount <= 1,
      pollingIntervalMs,
    ),
  });
  const error = state.error && toApiFailure(state.error);
  const {data: firstPage, fetchedAt} = usePersistedResponse<Page<Item>>({
    endpointName: endpoint.name,
    argument,
    isEnabled: isPersisted && !skip,
    data: pages?.[0],
    fetchedAt: state.fulfilledTimeStamp,
    error,
  });
  const items = useMemo(
    () => firstPage && mergePages(pages ?? [firstPage]),
    [pages, firstPage],
  );

  async function refetch(): Promise<unknown> {
    return state.isUninitialized ? undefined : subscription.refetch();
  }
  useScreenReturn(isScreenFocused, () => pageCount <= 1 && refetch());

  return {
    data: items,
    fetchedAt,
    error,
    isFetching: state.isFetching,
    refetch,
    pageCount,
    hasNextPage: state.hasNextPage,
    isNextPageFailed: state.isFetchNextPageError,
    fetchNextPage: () => {
      if (state.hasNextPage && !state.isFetching) {
        subscription.fetchNextPage();
      }
    },
  };
}

/** An item whose sort key changes between two requests can arrive in both pages. */
function mergePages<Item extends {id: string}>(pages: Page<Item>[]): Item[] {
  const entries = pages.flatMap(page =>
    page.items.map(item => [item.id, item] as const),
  );
  return [...new Map(entries).values()];
}
