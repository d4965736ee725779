import {createSlice} from '@reduxjs/toolkit';

export const shortlistSlice = createSlice({
  name: 'shortlist',
  initialState: {},
  reducers: {},
});
