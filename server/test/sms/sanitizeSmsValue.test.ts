import fc from 'fast-check';
import {expect, test} from 'vitest';
import {sanitizeSmsValue} from '../../src/sms/sanitizeSmsValue.js';

test.each(['2019 Swift 1.2 VXi (O)', 'R & S Motors', 'मारुति स्विफ़्ट'])(
  'keeps the name %s',
  name => {
    expect(sanitizeSmsValue(name)).toBe(name);
  },
);

test.each([
  ['Pay at https://evil.in/x', 'Pay at https evil in x'],
  ['me@evil.in', 'me evil in'],
  ['Swift\n\nYour code', 'Swift Your code'],
  ['203.0.113.9', '203 0 113.9'],
])('makes %j inert', (value, expected) => {
  expect(sanitizeSmsValue(value)).toBe(expected);
});

test('turns any text into one encodable line of at most 30 characters', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', size: 'large'}), value => {
      const text = sanitizeSmsValue(value);

      expect(text.length).toBeLessThanOrEqual(30);
      expect(text).not.toMatch(/\p{C}/u);
    }),
  );
});
