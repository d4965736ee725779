import fc from 'fast-check';
import {
  formatShortRupeeRange,
  formatShortRupees,
} from '../../src/domain/formatShortRupees';
import {parseDecimal} from '../../src/domain/parseDecimal';

const unitNames = {lakh: 'Lakh', crore: 'Crore'};

test.each([
  [99_999, '₹99,999'],
  [100_000, '₹1 Lakh'],
  [940_000, '₹9.40 Lakh'],
  [1_110_900, '₹11.11 Lakh'],
  [9_999_499, '₹99.99 Lakh'],
  [9_999_500, '₹1 Crore'],
  [12_500_000, '₹1.25 Crore'],
])('shortens %d to %s', (amount, expected) => {
  expect(formatShortRupees(amount, unitNames)).toBe(expected);
});

test('never shows 100 lakh or more', () => {
  fc.assert(
    fc.property(fc.integer({min: 9_990_000, max: 10_010_000}), amount => {
      expect(formatShortRupees(amount, unitNames)).not.toMatch(/\d{3}.* Lakh/);
    }),
    {seed: 1},
  );
});

test('stays within half a percent of the amount', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1_000_000_000}), amount => {
      const shownAmount = Number(
        parseDecimal(formatShortRupees(amount, unitNames)),
      );

      expect(Math.abs(shownAmount - amount) / amount).toBeLessThanOrEqual(
        0.005,
      );
    }),
    {seed: 1},
  );
});

test.each([
  [1_073_000, 2_020_000, '₹10.73 – 20.20 Lakh'],
  [9_500_000, 12_000_000, '₹95 Lakh – ₹1.20 Crore'],
  [95_000, 120_000, '₹95,000 – ₹1.20 Lakh'],
  [75_000, 85_000, '₹75,000 – ₹85,000'],
  [1_073_000, 1_073_100, '₹10.73 Lakh'],
])('formats the range %d to %d as %s', (minimum, maximum, expected) => {
  expect(formatShortRupeeRange(minimum, maximum, unitNames)).toBe(expected);
});
