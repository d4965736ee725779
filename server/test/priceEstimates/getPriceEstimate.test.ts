import {expect, test} from 'vitest';
import {addDays} from '../../src/calendar.js';
import {createOwnListing} from '../factories/listings.js';
import {createComparables} from '../factories/priceEstimates.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function requestEstimate(modelId: string, query = {}, client = server.guest) {
  return client.get(`/models/${modelId}/price-estimate`).query({
    year: 2019,
    kmDriven: 42_000,
    fuel: 'petrol',
    transmission: 'manual',
    owners: 1,
    ...query,
  });
}

test.each(['live', 'sold', 'expired'] as const)(
  '%s listings are comparables',
  async status => {
    const modelId = await createComparables(server, 8, {status});

    const {body} = await requestEstimate(modelId).expect(200);

    expect(body.priceEstimate).toMatchObject({
      estimatedPrice: expect.closeTo(500_000, -4),
      comparableCount: 8,
    });
  },
);

test.each([
  ['pending', {status: 'pending'}],
  ['rejected', {status: 'rejected'}],
  ['year-old', {approvedAt: addDays(new Date(), -366)}],
] as const)('%s listings are not comparables', async (_name, values) => {
  const modelId = await createComparables(server, 8, values);

  await requestEstimate(modelId).expect(200, {});
});

test('a model with no listings has no estimate', async () => {
  await requestEstimate(await createComparables(server, 0)).expect(200, {});
});

test("the caller's own listing is not a comparable", async () => {
  const modelId = await createComparables(server, 7);
  const {client} = await createOwnListing(server, {modelId});

  await requestEstimate(modelId, {}, client).expect(200, {});
});

test.each([
  {year: 1979},
  {year: 9999},
  {kmDriven: 'far'},
  {owners: 6},
  {fuel: 'coal'},
])('refuses %o', async query => {
  const modelId = await createComparables(server, 0);

  await requestEstimate(modelId, query).expect(422);
});
