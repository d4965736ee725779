import {useEffect} from 'react';
import type {ApiFailure} from '../api/ApiFailure';
import type {RootState} from '../store/createRootReducer';
import {
  responseRemoved,
  responseStored,
  type CachedResponse,
} from '../store/responseCacheSlice';
import {useAppDispatch, useAppSelector} from '../store/storeHooks';
import {useServices} from './useServices';

/** An unchanged response is stored again only this often, to renew its age. */
const RENEWAL_INTERVAL_MS = 60_000;

interface LiveResponse<Data> {
  endpointName: string;
  argument: unknown;
  isEnabled: boolean;
  data: Data | undefined;
  fetchedAt: number | undefined;
  error: ApiFailure | undefined;
}

/** Persists each good response, and returns the persisted one until a live one arrives. */
export function usePersistedResponse<Data>({
  endpointName,
  argument,
  isEnabled,
  data,
  fetchedAt,
  error,
}: LiveResponse<Data>): {
  data: Data | undefined;
  fetchedAt: number | undefined;
} {
  const dispatch = useAppDispatch();
  // A response that another release stored may have another shape.
  const {appVersion} = useServices().device.deviceInfo;
  const key = JSON.stringify([appVersion, endpointName, argument]);
  const isGone = error?.errorCode === 'NOT_FOUND';
  const persisted = useAppSelector(state =>
    isEnabled && data === undefined ? selectResponse(state, key) : undefined,
  );

  useEffect(() => {
    if (isGone) {
      dispatch(responseRemoved(key));
    } else if (isEnabled && data !== undefined && fetchedAt !== undefined) {
      dispatch((_dispatch, getState) => {
        const stored = selectResponse(getState(), key);
        if (
          stored?.data !== data ||
          fetchedAt - stored.fetchedAt > RENEWAL_INTERVAL_MS
        ) {
          dispatch(responseStored({key, data, fetchedAt}));
        }
      });
    }
  }, [dispatch, key, data, fetchedAt, isEnabled, isGone]);

  if (isGone) {
    return {data: undefined, fetchedAt: undefined};
  }
  return persisted
    ? {data: persisted.data as Data, fetchedAt: persisted.fetchedAt}
    : {data, fetchedAt};
}

function selectResponse(
  state: RootState,
  key: string,
): CachedResponse | undefined {
  return state.responseCache.responses.find(response => response.key === key);
}
