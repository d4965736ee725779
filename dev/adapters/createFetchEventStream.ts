import type {
  EventStream,
  EventStreamOptions,
} from '../../src/device/EventStream';
import {createEventParser} from './createEventParser';

/** Uses `fetch` because the browser's `EventSource` cannot send headers. */
export function createFetchEventStream(): EventStream {
  return {
    openStream: options => {
      const controller = new AbortController();
      readStream(options, controller.signal).then(status => {
        if (!controller.signal.aborted) {
          options.onClose(status);
        }
      });
      return () => controller.abort();
    },
  };
}

/** Resolves to the HTTP status when the stream ends, or 0 without a response. */
async function readStream(
  {url, headers, onOpen, onMessage}: EventStreamOptions,
  signal: AbortSignal,
): Promise<number> {
  const response = await fetch(url, {headers, signal}).catch(() => null);
  if (!response?.ok || !response.body) {
    return response?.status ?? 0;
  }
  onOpen();
  const parseChunk = createEventParser(onMessage);
  await response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({write: parseChunk}))
    // A dropped connection is reported like a normal end, through onClose.
    .catch(() => undefined);
  return response.status;
}
