import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {parsePrice, parseQuantity} from '../../src/imports/csv/parseNumbers.js';

const priceArbitrary = fc.integer({min: 10_000, max: 500_000_000});

describe('parsePrice', () => {
  test.each([
    ['Rs. 5,49,000', 549_000],
    ['₹5,49,000/-', 549_000],
    ['549000.00', 549_000],
    ['5 49 000', 549_000],
    ['५,४९,०००', 549_000],
    ['5.49 Lakh', 549_000],
    ['Rs 5,49 lacs*', 549_000],
    ['5.49L', 549_000],
    ['1.2 Crore', 12_000_000],
    ['1.2 Cr.', 12_000_000],
  ])('reads %s as %i', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  test.each([
    '5.49 - 7.99 Lakh',
    '1,250 Lakh',
    '1.55E+06',
    '5.49.000',
    '5,49,00',
    '549000.50',
    '-549000',
    '$5490',
    '5 million',
    'On request',
  ])('refuses %s', text => {
    expect(parsePrice(text)).toBeUndefined();
  });

  test('reads any price in Indian or international grouping', () => {
    fc.assert(
      fc.property(
        priceArbitrary,
        fc.constantFrom('en-IN', 'en-US', 'hi-IN-u-nu-deva'),
        fc.constantFrom('', '₹', '₹ ', 'Rs.', 'Rs. ', 'INR '),
        (price, locale, prefix) => {
          expect(parsePrice(prefix + price.toLocaleString(locale))).toBe(price);
        },
      ),
    );
  });

  test('reads any price in crore without a rounding error', () => {
    fc.assert(
      fc.property(priceArbitrary, price => {
        expect(parsePrice(`${(price / 1e7).toFixed(7)} Crore`)).toBe(price);
      }),
    );
  });

  test('never returns a negative or fractional price', () => {
    const tokenArbitrary = fc.constantFrom(...'0159.,- e', 'Rs', 'lakh');
    fc.assert(
      fc.property(fc.string({unit: tokenArbitrary}), text => {
        const price = parsePrice(text) ?? 0;

        expect(Number.isInteger(price) && price >= 0).toBe(true);
      }),
    );
  });
});

describe('parseQuantity', () => {
  test('reads a number with either decimal mark, and its unit', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 0, max: 999_999}).map(hundredths => hundredths / 100),
        fc.constantFrom('.', ','),
        fc.constantFrom('', ' '),
        fc.constantFrom('cc', 'kW', 'km/l'),
        (amount, mark, space, unit) => {
          const text = String(amount).replace('.', mark) + space + unit;

          expect(parseQuantity(text)).toEqual({amount, unit});
        },
      ),
    );
  });

  test('refuses two numbers', () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom('-', ' to ', ' @ ', '/'),
        fc.nat(),
        (first, separator, second) => {
          expect(parseQuantity(first + separator + second)).toBeUndefined();
        },
      ),
    );
  });
});
