import {get} from 'node:http';
import {createEventParser} from '../../dev/adapters/createEventParser';
import type {
  EventStream,
  EventStreamOptions,
} from '../../src/device/EventStream';

/**
 * Connects over HTTP. With `isNetworkEnabled: false` it opens no socket, and the
 * test calls the callbacks in `openStreams` itself.
 */
export function createFakeEventStream({isNetworkEnabled = true} = {}) {
  const openStreams = new Set<EventStreamOptions>();
  const requestedUrls: string[] = [];
  const disconnectors = new Map<EventStreamOptions, () => void>();

  function removeStream(stream: EventStreamOptions) {
    const wasOpen = openStreams.delete(stream);
    disconnectors.get(stream)?.();
    disconnectors.delete(stream);
    return wasOpen;
  }

  function endStream(stream: EventStreamOptions, status: number) {
    if (removeStream(stream)) {
      stream.onClose(status);
    }
  }

  function connectStream(stream: EventStreamOptions) {
    let status = 0;
    const request = get(stream.url, {headers: stream.headers, agent: false});
    request.on('error', () => endStream(stream, status));
    request.on('response', response => {
      status = response.statusCode ?? 0;
      if (status !== 200) {
        endStream(stream, status);
        return;
      }
      response.setEncoding('utf8');
      response.on('data', createEventParser(stream.onMessage));
      response.on('close', () => endStream(stream, status));
      stream.onOpen();
    });
    disconnectors.set(stream, () => request.destroy());
  }

  const eventStream: EventStream = {
    openStream: stream => {
      openStreams.add(stream);
      requestedUrls.push(stream.url);
      if (isNetworkEnabled) {
        connectStream(stream);
      }
      return () => removeStream(stream);
    },
  };

  return {
    ...eventStream,
    openStreams,
    requestedUrls,
    emitMessage: (data: string) =>
      openStreams.forEach(stream => stream.onMessage(data)),
    /** Ends every open stream, as a server restart or a rejected token does. */
    endStreams: (status = 0) =>
      [...openStreams].forEach(stream => endStream(stream, status)),
  };
}
