import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistState} from 'redux-persist';
import {baseApi} from '../api/baseApi';
import type {KeyValueStorage} from '../device/KeyValueStorage';
import {compareSlice} from './compareSlice';
import {connectivitySlice} from './connectivitySlice';
import {createRetryingStorage} from './createRetryingStorage';
import {librarySlice} from './librarySlice';
import {messageDraftsSlice} from './messageDraftsSlice';
import {preferencesSlice} from './preferencesSlice';
import {responseCacheSlice} from './responseCacheSlice';
import {sellDraftSlice} from './sellDraftSlice';
import {sessionSlice} from './sessionSlice';
import {shortlistSlice} from './shortlistSlice';
import {storageStatusSlice} from './storageStatusSlice';

/** Raise it, and pass `migrate` to `persistReducer`, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

const CACHE_WRITE_INTERVAL_MS = 500;

export function createRootReducer(
  keyValueStorage: KeyValueStorage,
  onWriteFailure: () => void,
) {
  const storage = createRetryingStorage(keyValueStorage);

  /** Each slice has its own storage key, so that a fault in one cannot erase another. */
  function persistSlice<State>(
    slice: {name: string; reducer: Reducer<State>},
    throttle = 0,
  ): Reducer<State & {_persist: PersistState}> {
    return persistReducer(
      // With a timeout, a slow read would be overwritten by the initial state.
      {
        key: slice.name,
        storage,
        version: STORAGE_FORMAT_VERSION,
        timeout: 0,
        writeFailHandler: onWriteFailure,
        throttle,
      },
      slice.reducer,
    );
  }

  return combineReducers({
    api: baseApi.reducer,
    connectivity: connectivitySlice.reducer,
    storageStatus: storageStatusSlice.reducer,
    compare: persistSlice(compareSlice),
    library: persistSlice(librarySlice),
    messageDrafts: persistSlice(messageDraftsSlice),
    preferences: persistSlice(preferencesSlice),
    responseCache: persistSlice(responseCacheSlice, CACHE_WRITE_INTERVAL_MS),
    sellDraft: persistSlice(sellDraftSlice),
    session: persistSlice(sessionSlice),
    shortlist: persistSlice(shortlistSlice),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
