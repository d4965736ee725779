import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {createStubApi} from '../../dev/stub/createStubApi';
import {startFakeApi} from './startFakeApi';

const stopFunctions: Array<() => void> = [];

afterEach(() => stopFunctions.splice(0).forEach(stopServer => stopServer()));

/** Starts a fake API that forwards each request to the stub server, until the test ends. */
export async function startStubApi() {
  const server = createStubApi().listen(0, '127.0.0.1');
  await once(server, 'listening');
  stopFunctions.push(() => server.close().closeAllConnections());
  const {port} = server.address() as AddressInfo;
  return startFakeApi({}, `http://127.0.0.1:${port}`);
}
