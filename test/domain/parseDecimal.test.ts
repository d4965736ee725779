import fc from 'fast-check';
import {parseDecimal} from '../../src/domain/parseDecimal';

test.each([
  ['5,00,000', 500_000],
  [' ₹ 5 00 000 ', 500_000],
  ['Rs. 500/-', 500],
  ['५,००,०००', 500_000],
  ['9.5', 9.5],
  ['9.', 9],
  ['.5', 0.5],
  ['0', 0],
  ['42k', 42_000],
  ['४२ हज़ार', 42_000],
  ['4.85 lakh', 485_000],
  ['४.८५ लाख', 485_000],
  ['1.2 Cr', 12_000_000],
  ['1 करोड़', 10_000_000],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '₹',
  '.',
  '-5',
  '1.2.3',
  '1e5',
  '0x10',
  '5 cars',
  'lakh',
  'Infinity',
])('rejects %j', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('rejects text of more than 50 characters', () => {
  expect(parseDecimal('1'.repeat(51))).toBeNull();
});

test('returns null or a finite non-negative number for any text', () => {
  const texts = fc.string({unit: fc.constantFrom(...'019५.,- ₹ekl')});
  fc.assert(
    fc.property(texts, text => {
      const value = parseDecimal(text);

      expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(
        true,
      );
    }),
    {seed: 1},
  );
});
