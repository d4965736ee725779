import {createLiveUpdates} from '../../../src/features/liveUpdates/createLiveUpdates';
import {createFakeEventStream} from '../../fakes/createFakeEventStream';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectLiveUpdates() {
  const eventStream = createFakeEventStream({isNetworkEnabled: false});
  const tokens = {accessToken: 'first'};
  const services = {
    apiBaseUrl: 'https://api.test',
    device: {eventStream},
    tokenStore: {loadTokens: async () => tokens},
    httpClient: {get: async () => (tokens.accessToken = 'refreshed')},
  };
  const onEvent = jest.fn();
  const liveUpdates = createLiveUpdates(services, onEvent);
  const disconnect = liveUpdates.connect();
  await jest.advanceTimersByTimeAsync(0);
  const getNewestStream = () => [...eventStream.openStreams].at(-1);
  getNewestStream().onOpen();
  return {liveUpdates, eventStream, onEvent, disconnect, getNewestStream};
}

test('reports no resync for the first connection', async () => {
  const {onEvent} = await connectLiveUpdates();

  expect(onEvent).not.toHaveBeenCalled();
});

test('reports a resync after a reconnection', async () => {
  const {eventStream, onEvent, getNewestStream} = await connectLiveUpdates();
  eventStream.endStreams();

  await jest.advanceTimersToNextTimerAsync();
  getNewestStream().onOpen();

  expect(onEvent.mock.calls).toEqual([[{type: 'resync'}]]);
});

test('doubles the retry delay up to 30 seconds', async () => {
  const {eventStream} = await connectLiveUpdates();

  for (const maxDelayMs of [1, 2, 4, 8, 16, 30, 30].map(n => n * 1_000)) {
    const failureTime = jest.now();
    eventStream.endStreams();
    await jest.advanceTimersToNextTimerAsync();

    expect(jest.now() - failureTime).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(jest.now() - failureTime).toBeLessThanOrEqual(maxDelayMs);
  }
});

test('reconnects with a refreshed token after a 401', async () => {
  const {eventStream, getNewestStream} = await connectLiveUpdates();

  eventStream.endStreams(401);
  await jest.advanceTimersToNextTimerAsync();

  expect(getNewestStream().headers.Authorization).toBe('Bearer refreshed');
});

test('names listings watched in quick succession in one new stream', async () => {
  const {liveUpdates, eventStream} = await connectLiveUpdates();

  liveUpdates.watchListings(['a', 'b']);
  liveUpdates.watchListings(['b', 'c']);
  await jest.runAllTimersAsync();

  expect(eventStream.requestedUrls).toEqual([
    'https://api.test/events',
    'https://api.test/events?listingIds=a,b,c',
  ]);
});

test('keeps the old stream until its replacement is open', async () => {
  const {liveUpdates, eventStream, getNewestStream} =
    await connectLiveUpdates();
  liveUpdates.watchListings(['a']);
  await jest.runAllTimersAsync();
  const replacement = getNewestStream();
  expect(eventStream.openStreams.size).toBe(2);

  replacement.onOpen();

  expect([...eventStream.openStreams]).toEqual([replacement]);
});

test('cancels a scheduled retry when it disconnects', async () => {
  const {eventStream, disconnect} = await connectLiveUpdates();
  eventStream.endStreams();

  disconnect();
  await jest.runAllTimersAsync();

  expect(eventStream.openStreams.size).toBe(0);
});
