import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createVariant} from '../factories/catalogue.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('returns the known variants in the requested order', async () => {
  const first = await createVariant(server);
  const second = await createVariant(server);

  const response = await server.guest.get(
    `/variants?ids=${second.id},${randomUUID()},${first.id}`,
  );

  expect(response.body.items).toMatchObject([{id: second.id}, {id: first.id}]);
});

test("gives the model's whole price range beside one variant", async () => {
  const {id, modelId} = await createVariant(server, {exShowroomPrice: 600_000});
  await createVariant(server, {modelId, exShowroomPrice: 900_000});

  const response = await server.guest.get(`/variants?ids=${id}`);

  expect(response.body.items[0].model).toMatchObject({
    priceMin: 600_000,
    priceMax: 900_000,
  });
});
