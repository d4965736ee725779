import {randomUUID} from 'node:crypto';
import {expect, test, vi} from 'vitest';
import {users} from '../../src/db/schema/accounts.js';
import {listings} from '../../src/db/schema/listings.js';
import {loadPriceEstimator} from '../../src/priceEstimates/loadPriceEstimator.js';
import {createListing, VEHICLE_FACTS} from '../factories/listings.js';
import {createComparables} from '../factories/priceEstimates.js';
import {createPhone} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

/** 200 sellers of one car model, whose price falls by 10% with each year of age. */
async function createLargeMarket() {
  const listing = await createListing(server);
  const sellers = await server.db
    .insert(users)
    .values(Array.from({length: 200}, () => ({phone: createPhone()})))
    .returning();
  await server.db.insert(listings).values(
    sellers.map((seller, index) => ({
      ...listing,
      id: randomUUID(),
      sellerId: seller.id,
      year: VEHICLE_FACTS.year - (index % 5),
      price: Math.round(listing.price * 0.9 ** (index % 5)),
    })),
  );
  return listing.modelId;
}

/** A context of its own has no cached market. */
const createFreshContext = () => ({...server.context});

test("a model borrows a large market's depreciation", async () => {
  await createLargeMarket();
  const modelId = await createComparables(server);

  const estimator = await loadPriceEstimator(createFreshContext(), modelId);

  expect(
    estimator.estimatePrice({...VEHICLE_FACTS, year: VEHICLE_FACTS.year - 1}),
  ).toMatchObject({estimatedPrice: expect.closeTo(450_000, -4)});
});

test("a second model reuses a large market's fit", async () => {
  const context = createFreshContext();
  await loadPriceEstimator(context, await createLargeMarket());
  const modelId = await createComparables(server);
  const select = vi.spyOn(server.db, 'select');

  await loadPriceEstimator(context, modelId);

  expect(select).toHaveBeenCalledOnce();
  select.mockRestore();
});
