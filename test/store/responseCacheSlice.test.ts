import fc from 'fast-check';
import {
  MAX_CACHE_BYTES,
  responseCacheSlice,
  responseStored,
} from '../../src/store/responseCacheSlice';
import {signedOut} from '../../src/store/sessionSlice';

const {reducer, getInitialState} = responseCacheSlice;

function storeResponses(responses: Array<{key: string; data: unknown}>) {
  return responses.reduce(
    (state, response) =>
      reducer(state, responseStored({...response, fetchedAt: 0})),
    getInitialState(),
  );
}

test('stays near its byte limit as stored, whatever the text', () => {
  const response = fc.record({
    key: fc.string({maxLength: 2}),
    data: fc
      .tuple(fc.constantFrom('a', '"', 'क', '🚗'), fc.nat(300_000))
      .map(([character, count]) => character.repeat(count)),
  });
  fc.assert(
    fc.property(fc.array(response, {maxLength: 12}), responses => {
      const storedText = JSON.stringify(
        JSON.stringify(storeResponses(responses)),
      );
      expect(Buffer.byteLength(storedText)).toBeLessThan(
        1.01 * MAX_CACHE_BYTES,
      );
    }),
    {seed: 1, numRuns: 15},
  );
});

test('evicts the oldest response first', () => {
  const data = 'a'.repeat(0.4 * MAX_CACHE_BYTES);

  const state = storeResponses(
    ['first', 'second', 'third'].map(key => ({key, data})),
  );

  expect(state.responses.map(({key}) => key)).toEqual(['third', 'second']);
});

test('empties on sign-out', () => {
  const state = storeResponses([{key: 'inbox', data: []}]);

  expect(reducer(state, signedOut()).responses).toEqual([]);
});
