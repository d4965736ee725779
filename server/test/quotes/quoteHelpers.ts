import {calculateQuote} from '../../src/quotes/calculateQuote.js';
import {chargeRules} from '../../src/db/schema/chargeRules.js';
import type {LineItem} from '../../src/quotes/quoteSchemas.js';
import type {Purchase} from '../../src/quotes/quoteTypes.js';
import type {TestServer} from '../support/setUpTestServer.js';

export const LAKH = 100_000;

/** Returns the calculator, bound to the rules that the migrations ship. */
export async function loadQuoteCalculator(server: TestServer) {
  const rules = await server.db.select().from(chargeRules);
  return (values: Partial<Purchase>) =>
    calculateQuote(rules, {
      vehicleType: 'car',
      fuel: 'petrol',
      exShowroomPrice: 10 * LAKH,
      engineCc: 1197,
      motorKw: 60,
      lengthMm: 3995,
      stateCode: 'DL',
      insuranceZone: 'A',
      date: '2027-01-10',
      hasLoan: false,
      ...values,
    });
}

export function findLine(
  quote: {lineItems: LineItem[]},
  chargeType: LineItem['chargeType'],
) {
  return quote.lineItems.find(item => item.chargeType === chargeType);
}
