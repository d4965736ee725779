import {expect, test} from 'vitest';
import {createBrand} from '../factories/catalogue.js';
import {createDealer} from '../factories/dealers.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('returns the public fields of a dealer, without loginPhone', async () => {
  const brand = await createBrand(server, {name: 'Hyundai'});
  const {loginPhone, version, ...publicFields} = await createDealer(server, {
    brandIds: [brand.id],
    loginPhone: '+919812345678',
  });

  const response = await server.guest.get(`/dealers/${publicFields.id}`);

  expect(response.body).toEqual({...publicFields, brandNames: ['Hyundai']});
});

test('answers 404 for an unverified dealer', async () => {
  const dealer = await createDealer(server, {verified: false});

  await server.guest.get(`/dealers/${dealer.id}`).expect(404);
});
