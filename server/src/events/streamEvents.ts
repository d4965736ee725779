import {randomInt} from 'node:crypto';
import {finished} from 'node:stream';
import type {Response} from 'express';
import {z} from 'zod';
import {MINUTE_MS} from '../calendar.js';
import {ApiError} from '../http/ApiError.js';
import {getClientAddress} from '../http/clientIdentity.js';
import {defineRoute} from '../http/defineRoute.js';
import {createListParameter, idSchema} from '../http/fieldSchemas.js';
import {getEventHub} from './eventHub.js';
import {liveEventSchema} from './eventSchemas.js';
import type {Subscriber} from './SubscriberRegistry.js';

/** For each process. High, because mobile carriers share addresses. */
const MAX_STREAMS_PER_ADDRESS = 200;

/** Ending a stream makes its client prove its token again and free its buffer. */
const MIN_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_LIFETIME_MS = 10 * MINUTE_MS;

const MAX_UNSENT_BYTES = 64 * 1024;

export const streamEvents = defineRoute({
  operationId: 'streamEvents',
  summary:
    "Server-Sent Events that name a change to the caller's records, to `listingIds` or to an article",
  method: 'get',
  path: '/events',
  access: 'optional',
  query: z.object({listingIds: createListParameter(idSchema, 100).optional()}),
  responseContentType: 'text/event-stream',
  eventSchema: liveEventSchema,
  async handler({context, user, query, request, response}) {
    const {started, registry, signal} = getEventHub(context);
    await started;
    const address = getClientAddress(request);
    if (signal.aborted) {
      throw new ApiError('SERVICE_UNAVAILABLE', 'The server is stopping');
    }
    if (registry.countByAddress(address) >= MAX_STREAMS_PER_ADDRESS) {
      throw new ApiError(
        'RATE_LIMITED',
        `The limit of ${MAX_STREAMS_PER_ADDRESS} streams for one address is reached`,
        {retryAfterSeconds: 60},
      );
    }

    const subscriber: Subscriber = {
      address,
      userId: user?.id,
      listingIds: query.listingIds ?? [],
      sendEvent: event =>
        writeFrame(response, `data: ${JSON.stringify(event)}`),
      sendHeartbeat: () => writeFrame(response, ':'),
      endStream: () => response.end(),
    };
    const lifetimeTimer = setTimeout(
      subscriber.endStream,
      randomInt(MIN_LIFETIME_MS, MAX_LIFETIME_MS),
    );
    registry.add(subscriber);
    // Unlike a `close` listener, this also runs if the client left during authentication.
    finished(response, () => {
      clearTimeout(lifetimeTimer);
      registry.remove(subscriber);
    });

    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    // A phone reports the stream as open only once it has received a body byte.
    subscriber.sendHeartbeat();
  },
});

/** Disconnects a client that has stopped reading, rather than buffer for it. */
function writeFrame(response: Response, frame: string): void {
  if (response.writableLength > MAX_UNSENT_BYTES) {
    response.destroy();
  } else if (!response.writableEnded) {
    response.write(`${frame}\n\n`);
  }
}
