import type {Schemas} from '../api/apiTypes';
import {discoveryApi} from '../api/discoveryApi';
import {POLLING_INTERVAL_MS, type QueryState} from './QueryState';
import {useCachedQuery} from './useCachedQuery';
import {useDebouncedValue} from './useDebouncedValue';
import {useAppSelector} from '../store/storeHooks';

const MIN_SEARCH_LENGTH = 2;

interface SearchResultsState extends QueryState<Schemas['SearchResults']> {
  /** The text that `data` answers. Undefined while too little has been typed. */
  searchText: string | undefined;
}

/** Searches once typing pauses. */
export function useSearchResults(typedText: string): SearchResultsState {
  const cityId = useAppSelector(state => state.preferences.cityId);
  const trimmedText = typedText.trim();
  const debouncedText = useDebouncedValue(trimmedText);

  const isActive =
    trimmedText.length >= MIN_SEARCH_LENGTH &&
    debouncedText.length >= MIN_SEARCH_LENGTH;
  const query = useCachedQuery(
    discoveryApi.endpoints.searchContent,
    {q: debouncedText, city: cityId ?? undefined},
    {
      skip: !isActive,
      isPersisted: false,
      pollingIntervalMs: POLLING_INTERVAL_MS,
    },
  );
  return {...query, searchText: isActive ? debouncedText : undefined};
}
