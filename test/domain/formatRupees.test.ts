import fc from 'fast-check';
import {formatRupees} from '../../src/domain/formatRupees';

test.each([
  [0, '₹0'],
  [999, '₹999'],
  [1000, '₹1,000'],
  [1234567, '₹12,34,567'],
  [10379.18, '₹10,379'],
  [-1500, '-₹1,500'],
  [-0.2, '₹0'],
])('formats %d as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test('groups digits as the en-IN locale does', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), amount => {
      expect(formatRupees(amount)).toBe(`₹${amount.toLocaleString('en-IN')}`);
    }),
    {seed: 1},
  );
});
