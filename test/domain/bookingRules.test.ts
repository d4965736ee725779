import {
  getBookableDates,
  getDisplayStatus,
  isBookingCancellable,
} from '../../src/domain/bookingRules';

function setIndiaTime(time: string) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${time}+05:30`));
}

afterEach(() => jest.restoreAllMocks());

test("counts bookable dates from India's day at 00:30", () => {
  setIndiaTime('2027-03-10T00:30');

  expect(getBookableDates()).toEqual({
    minimumDate: '2027-03-11',
    maximumDate: '2027-04-09',
  });
});

test.each([
  ['2027-03-10T23:59', true],
  ['2027-03-11T00:30', false],
])('at %s, a booking for 11 March is cancellable: %s', (time, expected) => {
  setIndiaTime(time);

  expect(isBookingCancellable({status: 'confirmed', date: '2027-03-11'})).toBe(
    expected,
  );
});

test.each([
  ['requested', 'past'],
  ['confirmed', 'past'],
  ['cancelled', 'cancelled'],
  ['completed', 'completed'],
] as const)("shows yesterday's %s booking as %s", (status, expected) => {
  setIndiaTime('2027-03-11T00:30');

  expect(getDisplayStatus({status, date: '2027-03-10'})).toBe(expected);
});
