import {EventEmitter, once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import type {AppContext} from '../context.js';
import {memoizeByContext} from '../memoizeByContext.js';
import type {Change} from './eventSchemas.js';
import {listenForChanges} from './listenForChanges.js';
import {SubscriberRegistry} from './SubscriberRegistry.js';
import {watchScheduledArticles} from './watchScheduledArticles.js';

/** Shorter than the 60 s idle timeout of common reverse proxies. */
const HEARTBEAT_INTERVAL_MS = 25_000;

const START_TIMEOUT_MS = 2_000;

interface EventHub {
  /** Resolves once the hub listens, or after a timeout if PostgreSQL is unavailable. */
  started: Promise<unknown>;
  registry: SubscriberRegistry;
  /** Aborted when the server stops. */
  signal: AbortSignal;
}

/** A process starts listening for changes with its first stream. */
export const getEventHub = memoizeByContext(startEventHub);

function startEventHub(context: AppContext): EventHub {
  const registry = new SubscriberRegistry();
  const controller = new AbortController();
  const {signal} = controller;
  const connection = new EventEmitter();
  const started = Promise.race([
    once(connection, 'listening'),
    setTimeout(START_TIMEOUT_MS),
  ]);

  function publishChange(change: Change): void {
    if (change.isPublic) {
      // Clients refetch at once, and must not receive the response from before the change.
      context.responseCache.clear();
    }
    for (const subscriber of registry.getAudience(change)) {
      subscriber.sendEvent({type: change.type, id: change.id});
    }
  }

  const listening = listenForChanges(context, {
    signal,
    onChange: publishChange,
    onListening() {
      connection.emit('listening');
      registry.getAll().forEach(({sendEvent}) => sendEvent({type: 'resync'}));
    },
  });
  const watching = watchScheduledArticles(context, signal, publishChange);
  const heartbeatTimer = setInterval(
    () => registry.getAll().forEach(({sendHeartbeat}) => sendHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );

  context.shutdownTasks.push(async () => {
    controller.abort();
    clearInterval(heartbeatTimer);
    registry.getAll().forEach(({endStream}) => endStream());
    await Promise.all([listening, watching]);
  });
  return {started, registry, signal};
}
