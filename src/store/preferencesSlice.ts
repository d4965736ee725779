import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {Language} from '../localization/createI18n';
import {signedOut} from './sessionSlice';

const MAX_RECENT_SEARCH_COUNT = 8;

interface PreferencesState {
  /** Random; lets the server count distinct viewers without a sign-in. */
  installationId: string;
  cityId: string | null;
  /** Null follows the device. */
  language: Language | null;
  recentSearches: string[];
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    installationId: createUuid(),
    cityId: null,
    language: null,
    recentSearches: [],
  }),
  reducers: {
    citySelected(state, action: PayloadAction<string>) {
      state.cityId = action.payload;
    },
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    searchRecorded(state, {payload: text}: PayloadAction<string>) {
      const others = state.recentSearches.filter(
        other => other.toLowerCase() !== text.toLowerCase(),
      );
      state.recentSearches = [text, ...others].slice(
        0,
        MAX_RECENT_SEARCH_COUNT,
      );
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.recentSearches = [];
    }),
});

export const {
  citySelected,
  languageSelected,
  searchRecorded,
  recentSearchesCleared,
} = preferencesSlice.actions;
