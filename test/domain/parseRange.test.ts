import fc from 'fast-check';
import {formatIndianNumber} from '../../src/domain/formatIndianNumber';
import {parseRange} from '../../src/domain/parseRange';

const ALLOWED_RANGE = {minimum: 10, maximum: 10_000_000};

test('a blank bound is unlimited', () => {
  expect(
    parseRange({minimum: ' ', maximum: '₹ ५,००,०००'}, ALLOWED_RANGE),
  ).toEqual({range: {maximum: 500_000}});
});

test.each(['9', '1,00,00,001', 'ten', '10.5'])('refuses the bound %s', text => {
  expect(parseRange({minimum: text, maximum: ''}, ALLOWED_RANGE)).toEqual({
    invalidBound: 'minimum',
    cause: 'outOfRange',
  });
});

test('accepts two allowed bounds only in ascending order', () => {
  const bound = fc.integer({min: 10, max: 10_000_000});
  fc.assert(
    fc.property(bound, bound, (minimum, maximum) => {
      const texts = {
        minimum: formatIndianNumber(minimum),
        maximum: formatIndianNumber(maximum),
      };

      expect(parseRange(texts, ALLOWED_RANGE)).toEqual(
        minimum <= maximum
          ? {range: {minimum, maximum}}
          : {invalidBound: 'maximum', cause: 'reversed'},
      );
    }),
    {seed: 1},
  );
});
