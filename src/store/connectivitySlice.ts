import {createSlice, isFulfilled, isRejectedWithValue} from '@reduxjs/toolkit';
import {isConnectionFailure, toApiFailure} from '../api/ApiFailure';
import {baseApi} from '../api/baseApi';

/** The device's network status sets this first; the outcome of real requests overrides it. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    isOffline: false,
    /** Stays true until the open queries refetch; one request's success is not enough. */
    isRefreshPending: false,
  },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(baseApi.internalActions.onOffline, () => ({
        isOffline: true,
        isRefreshPending: true,
      }))
      .addCase(baseApi.internalActions.onOnline, () => ({
        isOffline: false,
        isRefreshPending: false,
      }))
      .addMatcher(isFulfilled, (state, action) => {
        if (isApiAction(action)) {
          state.isOffline = false;
        }
      })
      .addMatcher(isRejectedWithValue, (state, action) => {
        if (isApiAction(action)) {
          state.isOffline = isConnectionFailure(toApiFailure(action.payload));
          state.isRefreshPending ||= state.isOffline;
        }
      }),
});

function isApiAction(action: {type: string}): boolean {
  return action.type.startsWith(`${baseApi.reducerPath}/`);
}
