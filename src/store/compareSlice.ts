import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const MAX_COMPARED_COUNT = 3;

interface CompareState {
  variantIds: string[];
}

const initialState: CompareState = {variantIds: []};

export const compareSlice = createSlice({
  name: 'compare',
  initialState,
  reducers: {
    variantAdded({variantIds}, {payload: variantId}: PayloadAction<string>) {
      if (
        variantIds.length < MAX_COMPARED_COUNT &&
        !variantIds.includes(variantId)
      ) {
        variantIds.push(variantId);
      }
    },
    variantRemoved(state, {payload: variantId}: PayloadAction<string>) {
      state.variantIds = state.variantIds.filter(id => id !== variantId);
    },
    variantReplaced(
      state,
      {payload}: PayloadAction<{oldId: string; newId: string}>,
    ) {
      if (!state.variantIds.includes(payload.newId)) {
        state.variantIds = state.variantIds.map(id =>
          id === payload.oldId ? payload.newId : id,
        );
      }
    },
  },
});

export const {variantAdded, variantRemoved, variantReplaced} =
  compareSlice.actions;
