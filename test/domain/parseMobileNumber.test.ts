import fc from 'fast-check';
import {formatMobileNumber} from '../../src/domain/formatMobileNumber';
import {parseMobileNumber} from '../../src/domain/parseMobileNumber';

const nationalNumbers = fc.integer({min: 6_000_000_000, max: 9_999_999_999});

test.each([
  '98765 43210',
  '+91-98765-43210',
  '098765 43210',
  '(+91) 9876543210',
  '९८७६५ ४३२१०',
  '\u202A+91 98765 43210\u202C',
])('accepts %j', text => {
  expect(parseMobileNumber(text)).toBe('+919876543210');
});

test.each([
  '',
  '98765 4321',
  '98765 432100',
  '58765 43210',
  '+1 987 654 3210',
  '+91 9876 5432',
])('rejects %j', text => {
  expect(parseMobileNumber(text)).toBeNull();
});

test('keeps a leading 91 that is part of the national number', () => {
  expect(parseMobileNumber('91234 56789')).toBe('+919123456789');
});

test('gives the same number for every dialling prefix', () => {
  const prefixes = fc.constantFrom('', '0', '91', '+91', '0091');
  fc.assert(
    fc.property(prefixes, nationalNumbers, (prefix, nationalNumber) => {
      expect(parseMobileNumber(`${prefix}${nationalNumber}`)).toBe(
        `+91${nationalNumber}`,
      );
    }),
    {seed: 1},
  );
});

test('inverts formatMobileNumber', () => {
  fc.assert(
    fc.property(nationalNumbers, nationalNumber => {
      const phoneNumber = `+91${nationalNumber}`;

      expect(parseMobileNumber(formatMobileNumber(phoneNumber))).toBe(
        phoneNumber,
      );
    }),
    {seed: 1},
  );
});
