import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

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
  },
});

export const {signedIn, signedOut, sessionExpired} = sessionSlice.actions;

export const isSessionEnded = isAnyOf(signedOut, sessionExpired);
