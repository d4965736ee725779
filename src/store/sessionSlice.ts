import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {accountApi} from '../api/accountApi';

export interface SessionUser {
  id: string;
  phone: string;
  displayName: string;
  city: string | null;
}

interface SessionState {
  user: SessionUser | null;
  /** True from a refused token refresh until the sign-in sheet has been shown. */
  isExpired: boolean;
}

const initialState: SessionState = {user: null, isExpired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<SessionUser>) => ({
      user: action.payload,
      isExpired: false,
    }),
    /** Slices with private data clear it on this action, but not on `sessionExpired`. */
    signedOut: () => initialState,
    sessionExpired: () => ({user: null, isExpired: true}),
    sessionExpiryShown: state => {
      state.isExpired = false;
    },
  },
  extraReducers: builder => {
    const {getProfile, updateProfile} = accountApi.endpoints;
    builder.addMatcher(
      isAnyOf(getProfile.matchFulfilled, updateProfile.matchFulfilled),
      (state, {payload: user}) => {
        // The response can arrive after its user has signed out.
        if (state.user?.id === user.id) {
          state.user = user;
        }
      },
    );
  },
  selectors: {
    /** A first sign-in is complete only once the user has chosen a display name. */
    selectHasProfile: state => Boolean(state.user?.displayName),
  },
});

export const {signedIn, signedOut, sessionExpired, sessionExpiryShown} =
  sessionSlice.actions;

export const {selectHasProfile} = sessionSlice.selectors;

export const isSessionEnded = isAnyOf(signedOut, sessionExpired);
