import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {detectFraudSignal} from '../../src/enquiries/fraud/detectFraudSignal.js';

function readMessages(fileName: string, label: 'fraud' | 'ordinary') {
  const rows = parse<{label: string; message: string}>(
    readFileSync(new URL(`fixtures/${fileName}`, import.meta.url)),
    {columns: true, delimiter: '|', comment: '#'},
  );
  return rows.filter(row => row.label === label).map(row => row.message);
}

function getWarningRate(messages: string[]) {
  return messages.filter(detectFraudSignal).length / messages.length;
}

const fraudMessages = readMessages('tuningMessages.csv', 'fraud');
const ordinaryMessages = readMessages('tuningMessages.csv', 'ordinary');

test.each([
  ['Pay 2000 advance to hold it', 'advancePayment'],
  ['QR scan karo', 'qrCode'],
  ['Send it to rakesh@okaxis', 'upiPayment'],
  ['ओटीपी बताइए', 'otp'],
  ['I am in the army and got transferred', 'armyTransfer'],
])('classifies "%s" as %s', (message, expectedSignal) => {
  expect(detectFraudSignal(message)).toBe(expectedSignal);
});

test('flags every fraud message of the tuning set', () => {
  expect(fraudMessages.filter(text => !detectFraudSignal(text))).toEqual([]);
});

test('flags no ordinary message of the tuning set', () => {
  expect(ordinaryMessages.filter(detectFraudSignal)).toEqual([]);
});

test('flags at least 85% of held-out fraud messages', () => {
  const messages = readMessages('heldOutMessages.csv', 'fraud');

  expect(getWarningRate(messages)).toBeGreaterThanOrEqual(0.85);
});

test('flags at most 5% of held-out ordinary messages', () => {
  const messages = readMessages('heldOutMessages.csv', 'ordinary');

  expect(getWarningRate(messages)).toBeLessThanOrEqual(0.05);
});

test('ignores letter case and an invisible character at any index', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...fraudMessages, ...ordinaryMessages),
      fc.nat(40),
      (message, index) => {
        const obfuscatedMessage = `${message.slice(0, index)}\u200b${message.slice(index)}`;

        expect(detectFraudSignal(obfuscatedMessage.toUpperCase())).toBe(
          detectFraudSignal(message),
        );
      },
    ),
  );
});

test('flags a fraud message that follows an ordinary one', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ordinaryMessages),
      fc.constantFrom(...fraudMessages),
      (ordinary, fraud) => {
        expect(detectFraudSignal(`${ordinary}\n${fraud}`)).not.toBeNull();
      },
    ),
  );
});
