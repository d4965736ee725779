import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {onTestFinished} from 'vitest';

/** An SMS gateway that accepts each request and never answers. */
export async function startHangingGateway() {
  let requestCount = 0;
  const gateway = createServer(() => (requestCount += 1));
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  const {port} = gateway.address() as AddressInfo;
  return {
    urlTemplate: `http://127.0.0.1:${port}/?to={phone}&text={text}`,
    getRequestCount: () => requestCount,
    dropConnections: () => gateway.closeAllConnections(),
  };
}
