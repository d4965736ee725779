import {formatMobileNumber} from '../../src/domain/formatMobileNumber';

test('splits the national number into two groups of five', () => {
  expect(formatMobileNumber('+919876543210')).toBe('+91 98765 43210');
});

test('leaves a toll-free number unchanged', () => {
  expect(formatMobileNumber('1800 123 4567')).toBe('1800 123 4567');
});
