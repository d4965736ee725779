import {createSlice} from '@reduxjs/toolkit';

export const sellDraftSlice = createSlice({
  name: 'sellDraft',
  initialState: {},
  reducers: {},
});
