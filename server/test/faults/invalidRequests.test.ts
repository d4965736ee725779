import {basename} from 'node:path';
import {beforeEach, expect, test} from 'vitest';
import {createDataRestorer} from '../support/createDataRestorer.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {
  createInvalidRequests,
  type TestRequest,
} from './createInvalidRequests.js';
import {UNKNOWN_ID} from './createInvalidValues.js';
import {createRecords} from './createRecords.js';
import {openApiOperations, type Operation} from './openApiOperations.js';

/** The least privileged permitted role sends one in this many requests. 1 takes minutes. */
const REQUEST_INTERVAL = Number(process.env.INVALID_REQUEST_INTERVAL ?? 11);
const OTHER_ROLE_INTERVAL = 7 * REQUEST_INTERVAL;

const ROLES = ['guest', 'user', 'editor'] as const;

type Role = (typeof ROLES)[number];

const server = await setUpTestServer();
const records = await createRecords(server);
const restoreRecords = await createDataRestorer(server.db);

const REQUIRED_PARAMETERS: Record<string, string> = {
  collection: 'editorial',
  fileName: basename(records.photoUrl),
  ids: UNKNOWN_ID,
  q: 'nexon',
  city: 'pune',
  year: '2019',
  kmDriven: '42000',
};

beforeEach(restoreRecords);

function getPermittedRole({security}: Operation): Role {
  const scopes = security[0]?.bearer;
  if (!scopes) {
    return 'guest';
  }
  return scopes.includes('editor') ? 'editor' : 'user';
}

function createValidRequest(operation: Operation): TestRequest {
  const {method, path, parameters = [], requestBody} = operation;
  const id = records.ids[path.replace(/\/\{id\}.*/, '')] ?? UNKNOWN_ID;
  const [contentType] = Object.keys(requestBody?.content ?? {});
  const body = records.bodies[`${method} ${path}`];
  return {
    parameters: Object.fromEntries(
      parameters
        .filter(parameter => parameter.required)
        .map(({name}) => [
          name,
          name === 'id' ? id : REQUIRED_PARAMETERS[name],
        ]),
    ),
    headers: contentType ? {'Content-Type': contentType} : {},
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  };
}

/** Undoes a successful write, so that it cannot make the next request a conflict. */
async function sendRequest(
  {method, path}: Operation,
  role: Role,
  {parameters, headers, body}: TestRequest,
) {
  const query = Object.entries(parameters)
    .filter(
      ([name, value]) => !path.includes(`{${name}}`) && value !== undefined,
    )
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  const pathname = path.replace(
    /\{(\w+)\}/g,
    (_match, name) => parameters[name] ?? '',
  );
  const response = await fetch(`${server.url}${pathname}?${query}`, {
    method,
    headers: {
      ...(role !== 'guest' && {
        Authorization: `Bearer ${records[role].accessToken}`,
      }),
      ...headers,
    },
    body,
  });
  const isStream = response.headers.get('Content-Type') === 'text/event-stream';
  await (isStream ? response.body?.cancel() : response.arrayBuffer());
  if (response.ok && method !== 'GET') {
    await restoreRecords();
  }
  return response.status;
}

/** Never left out, because each text field needs its own guard against NUL. */
function hasNulText(request: TestRequest): boolean {
  return /a(%00|\\+u0000)b/.test(JSON.stringify(request));
}

async function findServerErrors(operation: Operation, role: Role) {
  const validRequest = createValidRequest(operation);
  const isPermitted = role === getPermittedRole(operation);
  const interval = isPermitted ? REQUEST_INTERVAL : OTHER_ROLE_INTERVAL;
  const requests = [
    validRequest,
    ...createInvalidRequests(operation, validRequest),
  ].filter(
    (request, index) =>
      index % interval === 0 || (isPermitted && hasNulText(request)),
  );
  const serverErrors = [];
  for (const request of requests) {
    if ((await sendRequest(operation, role, request)) >= 500) {
      serverErrors.push({
        operation: `${operation.method} ${operation.path}`,
        request: JSON.stringify(request).slice(0, 600),
        log: server.logLines.findLast(line => line.includes('"error"')),
      });
    }
  }
  return serverErrors;
}

test.each(ROLES)(
  'no operation answers a 5xx to invalid input from the %s role',
  async role => {
    const serverErrors = [];

    for (const operation of openApiOperations) {
      serverErrors.push(...(await findServerErrors(operation, role)));
    }

    expect(serverErrors).toEqual([]);
  },
  600_000,
);

test('the valid bodies, from which the invalid ones derive, are accepted', async () => {
  const refusals = [];
  for (const operation of openApiOperations) {
    const name = `${operation.method} ${operation.path}`;
    if (name in records.bodies) {
      const role = getPermittedRole(operation);
      const status = await sendRequest(
        operation,
        role,
        createValidRequest(operation),
      );
      if (status >= 300) {
        refusals.push({name, status});
      }
    }
  }

  expect(refusals).toEqual([]);
});
