import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import {createInterface} from 'node:readline';
import {onTestFinished} from 'vitest';

interface StreamOptions {
  accessToken?: string;
  listingIds?: string[];
  address?: string;
}

export async function openEventStream(
  serverUrl: string,
  {accessToken, listingIds, address}: StreamOptions = {},
) {
  const query = listingIds ? `?listingIds=${listingIds}` : '';
  const request = get(`${serverUrl}/events${query}`, {
    agent: false,
    headers: {
      ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
      ...(address && {'X-Forwarded-For': address}),
    },
  });
  const closeStream = () => void request.destroy();
  onTestFinished(closeStream);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const lineReader = createInterface({input: response});
  // Closing the stream from this side raises "aborted".
  lineReader.on('error', () => {});
  const lines = lineReader[Symbol.asyncIterator]();

  /** Resolves to undefined when the server ends the stream. */
  async function readEvent() {
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      if (line.value.startsWith('data: ')) {
        return JSON.parse(line.value.slice('data: '.length));
      }
    }
  }

  return {status: response.statusCode, readEvent, closeStream};
}
