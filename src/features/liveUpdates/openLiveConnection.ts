import type {Schemas} from '../../api/apiTypes';
import type {AppServices} from '../../api/AppServices';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface LiveConnection {
  /** Replaces the stream, keeping the old one until the new one is open. */
  reopen(): void;
  close(): void;
}

/** Keeps one event stream open. After an interruption it reports a `resync` event. */
export function openLiveConnection(
  {device, apiBaseUrl, httpClient, tokenStore}: AppServices,
  getListingIds: () => string[],
  onEvent: (event: Schemas['LiveEvent']) => void,
): LiveConnection {
  /** The oldest first. There are several only while one replaces another. */
  const streamClosers: Array<() => void> = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isTokenRefused = false;
  let isClosed = false;

  async function connect(): Promise<void> {
    retryTimer = undefined;
    try {
      if (isTokenRefused) {
        // Any refused request makes the HTTP client refresh the tokens or end the session.
        await httpClient.get('/me');
      }
      const tokens = await tokenStore.loadTokens();
      if (!isClosed) {
        openStream(tokens?.accessToken);
      }
    } catch {
      scheduleRetry(0);
    }
  }

  function openStream(accessToken: string | undefined): void {
    const listingIds = getListingIds();
    const query = listingIds.length > 0 ? `?listingIds=${listingIds}` : '';
    const closeStream = device.eventStream.openStream({
      url: `${apiBaseUrl}/events${query}`,
      headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
      onOpen() {
        closeOldestStreams(streamClosers.indexOf(closeStream));
        if (failureCount > 0) {
          onEvent({type: 'resync'});
        }
        failureCount = 0;
        isTokenRefused = false;
      },
      onMessage: data => onEvent(JSON.parse(data)),
      onClose: scheduleRetry,
    });
    streamClosers.push(closeStream);
  }

  function scheduleRetry(status: number): void {
    disconnect();
    if (!isClosed) {
      isTokenRefused = status === 401;
      retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      failureCount += 1;
    }
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    closeOldestStreams(streamClosers.length);
  }

  function closeOldestStreams(streamCount: number): void {
    streamClosers.splice(0, streamCount).forEach(closeStream => closeStream());
  }

  connect();
  return {
    reopen() {
      // A scheduled retry reads the listing ids itself.
      if (retryTimer === undefined) {
        connect();
      }
    },
    close() {
      isClosed = true;
      disconnect();
    },
  };
}

/** The jitter spreads the reconnections that follow a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}
