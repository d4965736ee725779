import type {listings} from '../../src/db/schema/listings.js';
import type {TestServer} from '../support/setUpTestServer.js';
import {createModel} from './catalogue.js';
import {createListing} from './listings.js';

/** A new model with `sellerCount` listings at around ₹5,00,000. Returns its id. */
export async function createComparables(
  server: TestServer,
  sellerCount = 8,
  values: Partial<typeof listings.$inferInsert> = {},
) {
  const {id: modelId, brandId} = await createModel(server);
  for (let index = 0; index < sellerCount; index += 1) {
    const price = [500_000, 450_000, 550_000, 500_000][index % 4];
    await createListing(server, {modelId, brandId, price, ...values});
  }
  return modelId;
}
