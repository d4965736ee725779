import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './sessionSlice';

export interface UnsentMessage {
  /** The `messageId` of every attempt, which makes a retry idempotent. */
  id: string;
  draftKey: string;
  message: string;
  createdAt: string;
}

interface MessageDraftsState {
  /** The composer's text, by draft key. */
  texts: Record<string, string>;
  /** Messages that the server has not confirmed, the oldest first. */
  unsentMessages: UnsentMessage[];
}

const initialState: MessageDraftsState = {texts: {}, unsentMessages: []};

export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState,
  reducers: {
    draftTextChanged(
      state,
      {payload}: PayloadAction<{draftKey: string; text: string}>,
    ) {
      if (payload.text) {
        state.texts[payload.draftKey] = payload.text;
      } else {
        delete state.texts[payload.draftKey];
      }
    },
    unsentMessageAdded(state, action: PayloadAction<UnsentMessage>) {
      state.unsentMessages.push(action.payload);
    },
    unsentMessageRemoved(state, action: PayloadAction<string>) {
      state.unsentMessages = state.unsentMessages.filter(
        ({id}) => id !== action.payload,
      );
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {draftTextChanged, unsentMessageAdded, unsentMessageRemoved} =
  messageDraftsSlice.actions;
