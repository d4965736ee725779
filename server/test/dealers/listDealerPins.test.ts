import {expect, test} from 'vitest';
import {dealers} from '../../src/db/schema/dealers.js';
import {createDealer} from '../factories/dealers.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('returns only the id, name and position of the verified dealers in bbox', async () => {
  const {id, name} = await createDealer(server, {lat: 19.1, lng: 72.9});
  await createDealer(server, {lat: 19.1, lng: 72.9, verified: false});
  await createDealer(server, {lat: 28.5, lng: 77.2});

  const response = await server.guest.get('/dealers/pins?bbox=72,19,73,20');

  expect(response.body.items).toEqual([{id, name, lat: 19.1, lng: 72.9}]);
});

test('returns more pins than a page of dealers may hold', async () => {
  const {id, ...values} = await createDealer(server);
  await server.db.insert(dealers).values(
    Array.from({length: 99}, (_, index) => ({
      ...values,
      name: `Branch ${index}`,
    })),
  );

  const response = await server.guest.get('/dealers/pins');

  expect(response.body.items).toHaveLength(100);
});
