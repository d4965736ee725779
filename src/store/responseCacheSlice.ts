import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {isSessionEnded} from './sessionSlice';

/** Android cannot read back an AsyncStorage row of about 2 MB. */
export const MAX_CACHE_BYTES = 1_000_000;

export interface CachedResponse {
  key: string;
  data: unknown;
  fetchedAt: number;
  sizeBytes: number;
}

interface ResponseCacheState {
  /** Most recently stored first. */
  responses: CachedResponse[];
}

const initialState: ResponseCacheState = {responses: []};

/** The last good response of each query, shown at once and while offline. */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responseStored(
      state,
      {payload}: PayloadAction<Omit<CachedResponse, 'sizeBytes'>>,
    ) {
      const sizeBytes = measureStoredBytes(payload);
      const others = omitResponse(state, payload.key);
      return {
        responses:
          sizeBytes > MAX_CACHE_BYTES
            ? others
            : takeWithinLimit([{...payload, sizeBytes}, ...others]),
      };
    },
    responsesCleared: () => initialState,
    responseRemoved: (state, action: PayloadAction<string>) => ({
      responses: omitResponse(state, action.payload),
    }),
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionEnded, () => initialState),
});

export const {responseStored, responseRemoved, responsesCleared} =
  responseCacheSlice.actions;

/** Reads past the Immer draft, which would otherwise wrap every entry in a proxy. */
function omitResponse(
  draft: ResponseCacheState,
  key: string,
): CachedResponse[] {
  return (original(draft) ?? draft).responses.filter(
    response => response.key !== key,
  );
}

function takeWithinLimit(responses: CachedResponse[]): CachedResponse[] {
  let totalBytes = 0;
  return responses.filter(
    ({sizeBytes}) => (totalBytes += sizeBytes) <= MAX_CACHE_BYTES,
  );
}

/** redux-persist encodes a value twice, and UTF-8 takes up to 3 bytes a code unit. */
function measureStoredBytes(value: unknown): number {
  const text = JSON.stringify(JSON.stringify(value));
  return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}
