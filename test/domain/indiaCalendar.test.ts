import fc from 'fast-check';
import {
  addDays,
  countCalendarDays,
  getIndiaDate,
  getIndiaYear,
} from '../../src/domain/indiaCalendar';

const instants = fc.integer({min: Date.UTC(1980, 0), max: Date.UTC(2100, 0)});

test('the date changes at 18:30 UTC', () => {
  expect(getIndiaDate('2027-01-10T18:29:59Z')).toBe('2027-01-10');
  expect(getIndiaDate('2027-01-10T18:30:00Z')).toBe('2027-01-11');
});

test('the year changes at midnight in India', () => {
  expect(getIndiaYear('2026-12-31T18:30:00Z')).toBe(2027);
});

test('the date equals that of the Asia/Kolkata time zone', () => {
  const reference = new Intl.DateTimeFormat('en-CA', {
    timeZone: 'Asia/Kolkata',
  });
  fc.assert(
    fc.property(instants, instant => {
      expect(getIndiaDate(instant)).toBe(reference.format(instant));
    }),
    {seed: 1},
  );
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countCalendarDays inverts addDays', () => {
  fc.assert(
    fc.property(
      instants,
      fc.integer({min: -999, max: 999}),
      (instant, dayCount) => {
        const endDate = addDays(getIndiaDate(instant), dayCount);

        expect(countCalendarDays(instant, endDate)).toBe(dayCount);
      },
    ),
    {seed: 1},
  );
});
