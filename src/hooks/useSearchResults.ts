import type {Schemas} from '../api/apiTypes';
import {discoveryApi} from '../api/discoveryApi';
import {useAppSelector} from '../store/storeHooks';
import {POLLING_INTERVAL_MS, type QueryState} from './QueryState';
import {useCachedQuery} from './useCachedQuery';
import {useDebouncedValue} from './useDebouncedValue';

const MIN_SEARCH_LENGTH = 2;

interface SearchResultsState extends QueryState<Schemas['SearchResults']> {
  /** The text that `data` answers. Undefined while too little has been typed. */
  searchText: string | undefined;
}

/**
 * Searches once typing pauses. Only a recent search is persisted, so that
 * half-typed words do not evict other screens' responses.
 */
export function useSearchResults(typedText: string): SearchResultsState {
  const cityId = useAppSelector(state => state.preferences.cityId);
  const trimmedText = typedText.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  const isRecent = useAppSelector(state =>
    state.preferences.recentSearches.includes(debouncedText),
  );

  const isActive =
    trimmedText.length >= MIN_SEARCH_LENGTH &&
    debouncedText.length >= MIN_SEARCH_LENGTH;
  const query = useCachedQuery(
    discoveryApi.endpoints.searchContent,
    {q: debouncedText, city: cityId ?? undefined},
    {
      skip: !isActive,
      isPersisted: isRecent,
      pollingIntervalMs: POLLING_INTERVAL_MS,
    },
  );
  return {...query, searchText: isActive ? debouncedText : undefined};
}
