const MAX_DLT_VARIABLE_LENGTH = 30;

/** Everything except letters, digits, mild punctuation and a decimal point. */
const UNSAFE_TEXT_PATTERN =
  /(?:[^\p{L}\p{M}\p{N},&'()+.-]|(?<!\d)\.|\.(?!\d+(?![\d.])))+/gu;

/**
 * Makes one line that fits a DLT variable and that phones do not turn into a web or
 * mail link, since a value can be a user's text and the SMS bears our sender id.
 */
export function sanitizeSmsValue(value: string): string {
  return value
    .replace(UNSAFE_TEXT_PATTERN, ' ')
    .trim()
    .slice(0, MAX_DLT_VARIABLE_LENGTH)
    .replace(/\p{Surrogate}$/u, '')
    .trimEnd();
}
