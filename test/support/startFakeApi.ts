import {once} from 'node:events';
import {createServer, request as requestUpstream} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

export interface FakeRequest {
  /** Method and path: `GET /models`. */
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

/** A response other than 200. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export function createErrorResponse(
  status: number,
  errorCode: string,
  fieldErrors?: object,
) {
  return new FakeResponse(status, {errorCode, message: errorCode, fieldErrors});
}

/** Each value is a JSON body, a `FakeResponse`, or a function of the request that gives either. */
type FakeRoutes = Record<string, unknown | ((request: FakeRequest) => unknown)>;

const stopFunctions: Array<() => void> = [];

afterEach(() => stopFunctions.splice(0).forEach(stopServer => stopServer()));

/**
 * Serves `routes` on loopback until the test ends. Any other request goes to
 * `upstreamUrl` if that is given, and otherwise gets a 404.
 */
export async function startFakeApi(
  routes: FakeRoutes = {},
  upstreamUrl?: string,
) {
  const requests: FakeRequest[] = [];
  let isReachable = true;

  const server = createServer(async (incoming, outgoing) => {
    if (!isReachable) {
      incoming.socket.destroy();
      return;
    }
    const url = new URL(incoming.url, 'http://localhost');
    const content = await buffer(incoming).catch(() => Buffer.alloc(0));
    const isJson = incoming.headers['content-type']?.includes('json');
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body:
        isJson && content.length > 0
          ? JSON.parse(content.toString())
          : undefined,
    };
    requests.push(request);

    if (!(request.route in routes) && upstreamUrl) {
      const {method, headers} = incoming;
      const upstream = requestUpstream(
        upstreamUrl + incoming.url,
        {method, headers},
        response => {
          outgoing
            .writeHead(response.statusCode, response.headers)
            .flushHeaders();
          response.pipe(outgoing);
        },
      );
      outgoing.on('close', () => upstream.destroy());
      upstream.on('error', () => outgoing.destroy()).end(content);
      return;
    }
    const route =
      routes[request.route] ?? createErrorResponse(404, 'NOT_FOUND');
    const result = typeof route === 'function' ? await route(request) : route;
    const {status, body, headers} =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    outgoing.writeHead(status, {
      'Content-Type': 'application/json',
      ...headers,
    });
    outgoing.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  stopFunctions.push(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    routes,
    requests,
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
    /** While false, every connection is dropped. */
    setReachable(value: boolean) {
      isReachable = value;
      server.closeAllConnections();
    },
  };
}
