import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {
  ListingFormStep,
  ListingFormValues,
} from '../domain/listingForm/ListingFormValues';
import {signedOut} from './sessionSlice';

interface SellDraft {
  /** Becomes the listing's id, so that a repeated request creates one listing. */
  id: string;
  step: ListingFormStep;
  values: ListingFormValues;
}

interface SellDraftState {
  draft: SellDraft | null;
  /** Increases whenever the draft is cleared; the form is keyed by it. */
  resetCount: number;
}

const initialState: SellDraftState = {draft: null, resetCount: 0};

export const sellDraftSlice = createSlice({
  name: 'sellDraft',
  initialState,
  reducers: {
    draftSaved(state, action: PayloadAction<SellDraft>) {
      state.draft = action.payload;
    },
    draftCleared: clearDraft,
  },
  extraReducers: builder => builder.addCase(signedOut, clearDraft),
});

export const {draftSaved, draftCleared} = sellDraftSlice.actions;

export const isDraftRemoved = isAnyOf(draftCleared, signedOut);

function clearDraft({resetCount}: SellDraftState): SellDraftState {
  return {draft: null, resetCount: resetCount + 1};
}
