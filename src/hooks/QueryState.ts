import type {ApiFailure} from '../api/ApiFailure';

/** What `useCachedQuery` and `useCachedList` give a screen. */
export interface QueryState<Data> {
  /** The live response, or else the persisted one. */
  data: Data | undefined;
  fetchedAt: number | undefined;
  error: ApiFailure | undefined;
  isFetching: boolean;
  /** Never rejects. For a list, it returns to the first page. */
  refetch: () => Promise<unknown>;
}

export interface ListState<Item> extends QueryState<Item[]> {
  pageCount: number;
  hasNextPage: boolean;
  isNextPageFailed: boolean;
  fetchNextPage: () => void;
}

export interface QueryOptions {
  skip?: boolean;
  /** Polls only while the screen is visible and the app is in the foreground. */
  pollingIntervalMs?: number;
  /** Pass false for responses that are not worth keeping, such as search results. */
  isPersisted?: boolean;
}

/** Short enough to keep the promise that a change shows within 30 s. */
export const POLLING_INTERVAL_MS = 20_000;
