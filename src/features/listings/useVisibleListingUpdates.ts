import {useCallback, useEffect, useMemo, useState} from 'react';
import type {Schemas} from '../../api/apiTypes';
import {listingsApi, type ListingFilters} from '../../api/listingsApi';
import {POLLING_INTERVAL_MS, type ListState} from '../../hooks/QueryState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useAppDispatch} from '../../store/storeHooks';
import {useWatchedListings} from '../liveUpdates/useWatchedListings';

/** The watched rows move in blocks, so that scrolling sends few requests. */
const BLOCK_ROW_COUNT = 20;

type ViewabilityHandler = (change: {
  viewableItems: Array<{index: number | null}>;
}) => void;

/**
 * Watches the rows around the viewport. A list of several pages is too costly to
 * refetch, so it polls their statuses instead and removes those that are no longer
 * live. Returns the list's `onViewableItemsChanged`.
 */
export function useVisibleListingUpdates(
  filters: ListingFilters,
  {data: listings, pageCount}: ListState<Schemas['ListingSummary']>,
): ViewabilityHandler {
  const dispatch = useAppDispatch();
  const [startIndex, setStartIndex] = useState(0);
  const watchedIds = useMemo(
    () =>
      (listings ?? [])
        .slice(startIndex, startIndex + 2 * BLOCK_ROW_COUNT)
        .map(listing => listing.id),
    [listings, startIndex],
  );
  useWatchedListings(watchedIds);
  const {data: statuses} = useCachedQuery(
    listingsApi.endpoints.listListingStatuses,
    watchedIds,
    {
      skip: pageCount <= 1 || watchedIds.length === 0,
      pollingIntervalMs: POLLING_INTERVAL_MS,
      isPersisted: false,
    },
  );

  useEffect(() => {
    const unavailableIds = watchedIds.filter(
      id =>
        statuses && statuses.find(entry => entry.id === id)?.status !== 'live',
    );
    if (unavailableIds.length > 0) {
      dispatch(
        listingsApi.util.updateQueryData('listListings', filters, ({pages}) => {
          for (const page of pages) {
            page.items = page.items.filter(
              listing => !unavailableIds.includes(listing.id),
            );
          }
        }),
      );
    }
  }, [dispatch, filters, watchedIds, statuses]);

  return useCallback(({viewableItems}) => {
    const firstIndex = viewableItems[0]?.index;
    if (typeof firstIndex === 'number') {
      setStartIndex(firstIndex - (firstIndex % BLOCK_ROW_COUNT));
    }
  }, []);
}
