import {inArray} from 'drizzle-orm';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {uploads} from '../../src/db/schema/uploads.js';
import {containsPhoneNumber} from '../../src/moderation/containsPhoneNumber.js';
import {createListing} from '../factories/listings.js';
import {createComparables} from '../factories/priceEstimates.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function getFlags(listing: {id: string}) {
  const {client} = await createEditor(server);
  const {body} = await client.get(`/staff/listings/${listing.id}`).expect(200);
  return body.flags;
}

test.each([
  [{}, []],
  [{price: 440_000}, []],
  [{price: 200_000}, ['unusuallyLowPrice']],
  [{description: 'Call 98765 43210'}, ['phoneNumberInDescription']],
])(
  'a pending listing with %o has the flags %j',
  async (values, expectedFlags) => {
    const modelId = await createComparables(server);
    const listing = await createListing(server, {
      modelId,
      status: 'pending',
      ...values,
    });

    expect(await getFlags(listing)).toEqual(expectedFlags);
  },
);

test("flags a photo that matches another seller's", async () => {
  const original = await createListing(server);
  const copy = await createListing(server, {status: 'pending'});
  await server.db
    .update(uploads)
    .set({perceptualHash: [1, 2, 3, 4]})
    .where(inArray(uploads.url, [...original.photoUrls, ...copy.photoUrls]));

  expect(await getFlags(copy)).toEqual(['reusedPhoto']);
});

describe('containsPhoneNumber', () => {
  test.each([
    'Call9876543210now',
    '+91-98765-43210',
    '919876543210',
    '(0) 98765 43210',
    'Model 2019, 9876543210, Pune',
    'संपर्क ९८७६५ ४३२१०',
    '98765 4321O',
    'nine eight seven six five 43210',
    'नौ आठ सात छह पांच चार तीन दो एक शून्य',
    '9️⃣8️⃣7️⃣6️⃣5️⃣ ４３２１０',
  ])('finds the number in "%s"', text => {
    expect(containsPhoneNumber(text)).toBe(true);
  });

  test.each([
    'Asking ₹8,75,000, 62,000 km, 2019 model',
    'Bought for 9,50,000 in 2018, 72000 km',
    'MH 12 AB 9876, insured until 09-08-2027',
    'Chassis 98765432101234',
    'Serviced at 60000, 70000 and 80000 km',
    'One owner, two keys, four new tyres',
  ])('finds none in "%s"', text => {
    expect(containsPhoneNumber(text)).toBe(false);
  });

  test('finds a number with any separators between its digits', () => {
    const separators = fc.array(
      fc.constantFrom('', ' ', '-', '.', ' - ', '*', '\n'),
      {
        minLength: 10,
        maxLength: 10,
      },
    );
    const numbers = fc.integer({min: 6_000_000_000, max: 9_999_999_999});
    fc.assert(
      fc.property(numbers, separators, (number, separatorList) => {
        const text = [...String(number)].map(
          (digit, index) => digit + separatorList[index],
        );
        return containsPhoneNumber(`Call ${text.join('')} today`);
      }),
    );
  });
});
