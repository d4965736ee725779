import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const MAX_LIBRARY_BYTES = 200 * 1024 * 1024;

export interface LibraryItem {
  type: 'article' | 'brochure';
  /** The id of the article, or of the brochure's model. */
  id: string;
  title: string;
  /** An article's `updatedAt` or a brochure's URL: it changes with the content. */
  revision: string;
  shareUrl: string;
}

export interface LibraryEntry extends LibraryItem {
  /** Under the library's directory, whose absolute path changes on iOS. */
  directoryName: string;
  sizeBytes: number;
  savedAt: number;
}

interface LibraryState {
  /** Newest first. */
  entries: LibraryEntry[];
}

const initialState: LibraryState = {entries: []};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    entrySaved(state, {payload: entry}: PayloadAction<LibraryEntry>) {
      state.entries = [
        entry,
        ...state.entries.filter(({id}) => id !== entry.id),
      ];
    },
    entriesRemoved(state, {payload: ids}: PayloadAction<string[]>) {
      state.entries = state.entries.filter(({id}) => !ids.includes(id));
    },
  },
  selectors: {
    selectLibraryEntry: (state, id: string) =>
      state.entries.find(entry => entry.id === id),
    selectLibraryBytes: state =>
      state.entries.reduce((sum, entry) => sum + entry.sizeBytes, 0),
  },
});

export const {entrySaved, entriesRemoved} = librarySlice.actions;
export const {selectLibraryEntry, selectLibraryBytes} = librarySlice.selectors;
