import {createSlice} from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {hasWriteFailed: false},
  reducers: {
    storageWriteFailed(state) {
      state.hasWriteFailed = true;
    },
  },
});

export const {storageWriteFailed} = storageStatusSlice.actions;
