import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {createEditor, createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const operations = Object.entries(openApiDocument.paths)
  .filter(([path]) => path.startsWith('/staff'))
  .flatMap(([path, pathItem]) =>
    Object.keys(pathItem).map(method => ({method, path})),
  );

test.each(operations)(
  '$method $path refuses a guest and an ordinary user',
  async ({method, path}) => {
    const {client} = await createSignedInUser(server);
    const url = path.replace('{id}', randomUUID());

    await server.guest[method](url).expect(401);
    await client[method](url).expect(403);
  },
);

describe('for an editor', () => {
  test.each(operations.filter(({path}) => path.includes('{id}')))(
    '$method $path refuses an unknown id',
    async ({method, path}) => {
      const {client} = await createEditor(server);

      const {status} = await client[method](path.replace('{id}', randomUUID()));

      expect([404, 422]).toContain(status);
    },
  );

  test.each(
    operations.filter(({method, path}) => method === 'get' && !/{/.test(path)),
  )('$path accepts each sort order that it documents', async ({path}) => {
    const {client} = await createEditor(server);
    const {parameters = []} = openApiDocument.paths[path].get;
    const sortParameter = parameters.find(({name}) => name === 'sort');

    for (const sort of [undefined, ...(sortParameter?.schema.enum ?? [])]) {
      await client.get(path).query({sort, order: 'desc', q: 'a b'}).expect(200);
    }
  });
});
