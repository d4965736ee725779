import fc from 'fast-check';
import {
  getRangePosition,
  RANGE_END,
  RANGE_START,
} from '../../src/domain/getRangePosition';

const range = {lowerBound: 460_000, upperBound: 590_000};
const prices = fc.integer({min: 0, max: 2_000_000});

test('puts the bounds at the ends of the range', () => {
  expect(getRangePosition(460_000, range)).toBeCloseTo(RANGE_START);
  expect(getRangePosition(590_000, range)).toBeCloseTo(RANGE_END);
});

test('keeps every price on the bar', () => {
  fc.assert(
    fc.property(prices, price => {
      const position = getRangePosition(price, range);
      return position >= 0 && position <= 1;
    }),
  );
});

test('never puts a higher price further left', () => {
  fc.assert(
    fc.property(
      prices,
      prices,
      (price, increase) =>
        getRangePosition(price + increase, range) >=
        getRangePosition(price, range),
    ),
  );
});
