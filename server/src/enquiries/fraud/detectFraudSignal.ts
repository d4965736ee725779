import * as words from './fraudVocabulary.js';
import {normalizeMessage} from './normalizeMessage.js';

/** In order of precedence, for a message that has several. */
export const FRAUD_SIGNALS = [
  'otp',
  'armyTransfer',
  'advancePayment',
  'qrCode',
  'upiPayment',
] as const;

export type FraudSignal = (typeof FRAUD_SIGNALS)[number];

/** A rule holds when all of its patterns match. */
type Rule = RegExp[];

const CLAUSE_SEPARATOR_PATTERN = /[,;!?।\n]|\.(?!\w)| (?:but|just|bas|बस) /;

const RULES: Record<FraudSignal, Rule[]> = {
  otp: [[words.OTP], [words.CODE, words.CODE_ARRIVAL]],
  armyTransfer: [[words.ARMED_FORCES, words.REMOTE_SALE]],
  advancePayment: [
    [words.ADVANCE, words.REMIT],
    [words.ADVANCE, words.DEMAND],
    [words.BEFOREHAND, words.REMIT, words.MONEY],
  ],
  qrCode: [
    [words.QR_CODE, words.SCAN],
    [words.QR_CODE, words.REMIT],
    [words.SCAN, words.CODE],
    [words.SCAN, words.PAYMENT_APP],
  ],
  upiPayment: [
    [words.UPI_ID],
    [words.PAYMENT_APP, words.REMIT, words.MONEY],
    [words.PAYMENT_APP, words.DEMAND],
    [words.PAYMENT_APP, words.BEFOREHAND],
    [words.PAYMENT_APP_COMMAND],
    [words.PAYMENT_PROMPT, words.APPROVE, words.MONEY],
  ],
};

/** The common fraud that `message` resembles, or null for an ordinary message. */
export function detectFraudSignal(message: string): FraudSignal | null {
  const text = normalizeMessage(message);
  const requestText = removeHarmlessClauses(text);
  const signal = FRAUD_SIGNALS.find(candidate => {
    // `armyTransfer` messages rely on negations: "I cannot meet".
    const searchedText = candidate === 'armyTransfer' ? text : requestText;
    return RULES[candidate].some(rule =>
      rule.every(pattern => pattern.test(searchedText)),
    );
  });
  return signal ?? null;
}

/** Drops refusals ("no advance needed") and offers to pay in person. */
function removeHarmlessClauses(text: string): string {
  return text
    .split(CLAUSE_SEPARATOR_PATTERN)
    .filter(
      clause => !words.NEGATION.test(clause) && !words.IN_PERSON.test(clause),
    )
    .join(', ');
}
