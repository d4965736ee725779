const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Replaces Devanagari digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, digit =>
    String(DEVANAGARI_DIGITS.indexOf(digit)),
  );
}
