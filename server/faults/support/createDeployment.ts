import {execFile} from 'node:child_process';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import supertest from 'supertest';
import {onTestFailed} from 'vitest';
import {createTemporaryDirectory} from './createTemporaryDirectory.js';
import {PORTS} from './ports.js';
import {startPostgres} from './startPostgres.js';
import {startProcess} from './startProcess.js';
import {startSmsGateway} from './startSmsGateway.js';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type Server = Awaited<ReturnType<Deployment['startServer']>>;

/** An empty database, a media directory and an SMS gateway, for one test. */
export async function createDeployment(overrides: NodeJS.ProcessEnv = {}) {
  const postgres = await startPostgres();
  const smsGateway = await startSmsGateway();
  const mediaDirectory = await createTemporaryDirectory();
  const environment = {
    DATABASE_URL: postgres.databaseUrl,
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://pahiya.test',
    TRUST_PROXY_HOPS: '0',
    AUTH_SECRET: 'f'.repeat(32),
    MEDIA_STORE_URL: pathToFileURL(mediaDirectory).href,
    SMS_GATEWAY_URL: smsGateway.urlTemplate,
    LOG_LEVEL: 'info',
    ...overrides,
  };

  /** Runs the built production entry point. */
  async function startServer(
    port = PORTS.firstServer,
    serverOverrides: NodeJS.ProcessEnv = {},
  ) {
    const server = startProcess(process.execPath, ['dist/main.js'], {
      ...environment,
      ...serverOverrides,
      PORT: String(port),
    });
    onTestFailed(() => console.error(server.getOutput().slice(-3_000)));
    await server.waitForOutput('Server started');
    const url = `http://127.0.0.1:${port}`;
    return {...server, url, guest: supertest.agent(url)};
  }

  function addStaff(phone: string) {
    return promisify(execFile)(
      process.execPath,
      ['dist/cli/addStaff.js', phone],
      {env: environment},
    );
  }

  return {postgres, smsGateway, mediaDirectory, startServer, addStaff};
}
