import fc from 'fast-check';
import {formatRupees} from '../../src/domain/formatRupees';
import {parseInteger} from '../../src/domain/parseInteger';

test('inverts formatRupees', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), amount => {
      expect(parseInteger(formatRupees(amount))).toBe(amount);
    }),
    {seed: 1},
  );
});

test('parses lakhs with two decimal places without a floating-point error', () => {
  fc.assert(
    fc.property(fc.nat(9999), hundredths => {
      const text = `${(hundredths / 100).toFixed(2)} lakh`;

      expect(parseInteger(text)).toBe(hundredths * 1000);
    }),
    {seed: 1},
  );
});

test('rejects a fraction', () => {
  expect(parseInteger('4.85')).toBeNull();
});

test('rejects a value beyond the safe integer range', () => {
  expect(parseInteger('9'.repeat(17))).toBeNull();
});
