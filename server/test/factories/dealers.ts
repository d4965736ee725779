import {dealers} from '../../src/db/schema/dealers.js';
import type {TestServer} from '../support/setUpTestServer.js';
import {createBrand} from './catalogue.js';
import {createPhone} from './users.js';

let dealerCount = 0;

export async function createDealer(
  server: TestServer,
  values: Partial<typeof dealers.$inferInsert> = {},
) {
  const vehicleType = values.vehicleType ?? 'car';
  const [dealer] = await server.db
    .insert(dealers)
    .values({
      name: `Dealer ${++dealerCount}`,
      vehicleType,
      lat: 19.136,
      lng: 72.83,
      addressText: 'Link Road, Andheri West',
      city: 'mumbai',
      phone: '+912200000001',
      loginPhone: createPhone(),
      hours: 'Mon–Sun, 9:30 am – 7:30 pm',
      verified: true,
      ...values,
      brandIds: values.brandIds ?? [
        (await createBrand(server, {vehicleType})).id,
      ],
    })
    .returning();
  return dealer;
}
