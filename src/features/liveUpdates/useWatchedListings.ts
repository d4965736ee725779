import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext, useEffect} from 'react';
import type {LiveUpdates} from './createLiveUpdates';

export const LiveUpdatesContext = createContext<LiveUpdates | null>(null);

/**
 * While the screen is visible, a change to one of these listings refetches the queries
 * that provide its `Listing` tag or `LISTING_LIST_TAG`.
 */
export function useWatchedListings(listingIds: readonly string[]): void {
  const liveUpdates = useContext(LiveUpdatesContext);
  const isScreenFocused = useIsFocused();
  // Compared by value, so that callers need not memoize the array.
  const joinedIds = listingIds.join();

  useEffect(() => {
    if (isScreenFocused && joinedIds) {
      return liveUpdates?.watchListings(joinedIds.split(','));
    }
  }, [liveUpdates, isScreenFocused, joinedIds]);
}
