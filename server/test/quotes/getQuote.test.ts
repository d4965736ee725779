import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {chargeRules} from '../../src/db/schema/chargeRules.js';
import {createModel, createVariant} from '../factories/catalogue.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {findLine} from './quoteHelpers.js';

const server = await setUpTestServer();

function requestQuote(variantId: string, query: object) {
  return server.guest.get(`/variants/${variantId}/quote`).query(query);
}

function insertRule(values: Partial<typeof chargeRules.$inferInsert>) {
  return server.db.insert(chargeRules).values({
    chargeType: 'roadTax',
    stateCode: 'MH',
    vehicleType: 'car',
    fuels: ['petrol'],
    source: 'Gazette',
    confidence: 'sourced',
    checkedOn: '2027-01-10',
    ...values,
  });
}

test('gives a guest an itemised price', async () => {
  const {id} = await createVariant(server, {
    exShowroomPrice: 1_073_000,
    engineCc: 1497,
  });

  const response = await requestQuote(id, {city: 'pune'});

  expect(response.body).toMatchObject({
    variantId: id,
    city: 'pune',
    exShowroom: 1_073_000,
    rto: 132_595,
    insurance: 52_044,
    other: 11_230,
    onRoad: 1_268_869,
    onRoadRange: null,
    checkedOn: '2027-01-10',
    lineItems: [
      {chargeType: 'exShowroom', amount: 1_073_000},
      {chargeType: 'roadTax', amount: 128_760, isApproximate: false},
      {chargeType: 'cess', amount: 2_575, isApproximate: true},
      {chargeType: 'registration', amount: 600},
      {chargeType: 'smartCard', amount: 200},
      {chargeType: 'numberPlate', amount: 460},
      {chargeType: 'insurance', amount: 52_044, isApproximate: true},
      {chargeType: 'tcs', amount: 10_730},
      {chargeType: 'fastag', amount: 500},
    ],
  });
});

test('adds the hypothecation fee for a loan', async () => {
  const {id} = await createVariant(server);

  const response = await requestQuote(id, {city: 'pune', hasLoan: true});

  expect(findLine(response.body, 'hypothecation')?.amount).toBe(1_500);
});

test.each([
  ['2026-12-31T18:29:59Z', 0],
  ['2026-12-31T18:30:00Z', 112_000],
])('ends a waiver at midnight in India: %s', async (instant, amount) => {
  const {id} = await createVariant(server, {fuel: 'electric', motorKw: 60});
  server.clock.setTime(instant);

  const response = await requestQuote(id, {city: 'hyderabad'});

  expect(findLine(response.body, 'roadTax')?.amount).toBe(amount);
});

test('prefers the rule that took effect last', async () => {
  const {id} = await createVariant(server);
  await insertRule({ratePercent: 15, effectiveFrom: '2026-01-01'});

  const response = await requestQuote(id, {city: 'pune'});

  expect(findLine(response.body, 'roadTax')?.amount).toBe(120_000);
});

test("prefers a state's rule to a national one", async () => {
  const {id} = await createVariant(server);
  await insertRule({chargeType: 'registration', flatAmount: 900});

  const response = await requestQuote(id, {city: 'pune'});

  expect(findLine(response.body, 'registration')?.amount).toBe(900);
});

test('reports the earliest check date among the rules applied', async () => {
  const {id} = await createVariant(server);
  await insertRule({chargeType: 'stateFee', checkedOn: '2026-05-01'});

  const response = await requestQuote(id, {city: 'pune'});

  expect(response.body.checkedOn).toBe('2026-05-01');
});

test('refuses a variant of an upcoming model', async () => {
  const model = await createModel(server, {status: 'upcoming'});
  const {id} = await createVariant(server, {modelId: model.id});

  const response = await requestQuote(id, {city: 'pune'});

  expect(response.status).toBe(409);
  expect(response.body.errorCode).toBe('MODEL_NOT_LAUNCHED');
});

test('answers 404 for an unknown variant', async () => {
  const response = await requestQuote(randomUUID(), {city: 'pune'});

  expect(response.status).toBe(404);
});

test.each([{}, {city: 'atlantis'}, {city: 'Pune\0'}])(
  'rejects the query %j with an error on city',
  async query => {
    const {id} = await createVariant(server);

    const response = await requestQuote(id, query);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toHaveProperty('city');
  },
);
