import {on} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import type {AppContext} from '../context.js';
import {changeSchema, type Change} from './eventSchemas.js';

const RECONNECT_DELAY_MS = 1_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

interface ChangeListener {
  signal: AbortSignal;
  /** Called after each connection. Changes before it were not received. */
  onListening(): void;
  onChange(change: Change): void;
}

/** Holds one LISTEN connection, and replaces a lost one, until `signal` aborts. */
export async function listenForChanges(
  {db, logger}: AppContext,
  listener: ChangeListener,
): Promise<void> {
  while (!listener.signal.aborted) {
    const client = new pg.Client({
      ...db.$client.options,
      // The pool's socket times out in silence, which is normal for a listener.
      stream: undefined,
      application_name: 'pahiya-events',
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', error => logger.warn({error}, 'LISTEN connection lost'));
    try {
      await receiveChanges(client, listener);
    } catch (error) {
      if (!listener.signal.aborted) {
        logger.warn({error}, `Retrying LISTEN in ${RECONNECT_DELAY_MS} ms`);
        await setTimeout(RECONNECT_DELAY_MS);
      }
    } finally {
      await client.end();
    }
  }
}

/** Rejects when the connection fails or `signal` aborts. */
async function receiveChanges(
  client: pg.Client,
  {signal, onListening, onChange}: ChangeListener,
): Promise<void> {
  await client.connect();
  const notifications = on(client, 'notification', {signal});
  await client.query('LISTEN changes');
  onListening();
  for await (const [{payload}] of notifications) {
    onChange(changeSchema.parse(JSON.parse(payload)));
  }
}
