import {createFormatters} from '../../src/localization/createFormatters';
import {createI18n} from '../../src/localization/createI18n';

const english = createFormatters(createI18n('en').t);
const hindi = createFormatters(createI18n('hi').t);

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-10T14:00+05:30')}));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-10T14:05+05:30', 'Just now'],
  ['2027-01-10T13:59+05:30', '1 minute ago'],
  ['2027-01-10T12:00+05:30', '2 hours ago'],
  ['2027-01-09T09:00+05:30', 'Yesterday'],
  ['2027-01-08T23:00+05:30', '2 days ago'],
  ['2026-11-02T09:00+05:30', '2 Nov 2026'],
])('the relative time of %s is "%s"', (instant, expected) => {
  expect(english.formatRelativeTime(instant)).toBe(expected);
});

test('the relative day starts at midnight in India', () => {
  expect(english.formatRelativeDay('2027-01-09T18:30Z')).toBe('Today');
});

test.each([
  ['formatWeekdayDate', 'Sat, 16 Jan', 'शनि, 16 जनवरी'],
  ['formatDate', '16 Jan 2027', '16 जनवरी 2027'],
  ['formatMonthYear', 'Jan 2027', 'जनवरी 2027'],
] as const)(
  '%s gives "%s" and "%s"',
  (name, expectedEnglish, expectedHindi) => {
    expect(english[name]('2027-01-16')).toBe(expectedEnglish);
    expect(hindi[name]('2027-01-16')).toBe(expectedHindi);
  },
);

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['22:42', '10:42 pm'],
])('the clock time of %s is %s', (time, expected) => {
  expect(english.formatClockTime(`2027-01-10T${time}+05:30`)).toBe(expected);
});

test('a price range names its unit in Hindi', () => {
  expect(hindi.formatRupeeRange(1_073_000, 2_020_000)).toBe(
    '₹10.73 – 20.20 लाख',
  );
});

test.each([
  [2.44, '2.4 km'],
  [9.99, '10 km'],
  [142_000, '1,42,000 km'],
])('%d kilometres read %s', (kilometres, expected) => {
  expect(english.formatKilometres(kilometres)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [1_468_006, '1.4 MB'],
  [200 * 1024 * 1024, '200 MB'],
])('%d bytes read %s', (byteCount, expected) => {
  expect(english.formatFileSize(byteCount)).toBe(expected);
});
