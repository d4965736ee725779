import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Express} from 'express';
import type {AppContext} from './context.js';
import {createHttpServer} from './http/createHttpServer.js';

const DRAIN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Finishes open requests and jobs, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(
  context: AppContext,
  app: Express,
  address: {host: string; port: number},
): Promise<RunningServer> {
  const server = createHttpServer(app);
  await once(server.listen(address), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot listen on ${address.host}:${address.port} (${error.code}). Free that port, or set PORT.`,
      );
    },
  );

  async function stop(): Promise<void> {
    const closed = once(server.close(), 'close');
    // A keep-alive connection stays open after its last response ends.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const drainTimer = setTimeout(
      () => server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
    await Promise.allSettled(context.shutdownTasks.map(runTask => runTask()));
    await closed;
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
    await context.jobQueue.stop({timeout: DRAIN_TIMEOUT_MS});
    await context.db.$client.end();
  }

  return {port: (server.address() as AddressInfo).port, stop};
}
