import {createSlice, isFulfilled, isRejectedWithValue} from '@reduxjs/toolkit';
import {isConnectionFailure, toApiFailure} from '../api/ApiFailure';
import {baseApi} from '../api/baseApi';

/** The device's network status sets this first; the outcome of real requests overrides it. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOffline: false},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(baseApi.internalActions.onOffline, () => ({isOffline: true}))
      .addCase(baseApi.internalActions.onOnline, () => ({isOffline: false}))
      .addMatcher(isFulfilled, (state, action) => {
        if (isApiAction(action)) {
          state.isOffline = false;
        }
      })
      .addMatcher(isRejectedWithValue, (state, action) => {
        if (isApiAction(action)) {
          state.isOffline = isConnectionFailure(toApiFailure(action.payload));
        }
      }),
});

function isApiAction(action: {type: string}): boolean {
  return action.type.startsWith(`${baseApi.reducerPath}/`);
}
