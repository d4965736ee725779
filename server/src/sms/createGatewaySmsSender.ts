import type {Sms, SmsSender} from './SmsSender.js';

const GATEWAY_TIMEOUT_MS = 8_000;

/** Sends each SMS as an HTTP GET of `urlTemplate` with its placeholders filled. */
export function createGatewaySmsSender(
  urlTemplate: string,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): SmsSender {
  return {
    async sendSms(sms) {
      const values = {...sms, coding: getCoding(sms)};
      const url = urlTemplate.replace(
        /\{(phone|text|templateId|coding)\}/g,
        (_match, name: keyof typeof values) =>
          encodeURIComponent(values[name] ?? ''),
      );
      const response = await fetch(url, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(
          `The SMS gateway answered with status ${response.status}`,
        );
      }
    },
  };
}

/** Kannel's values: 0 is the 7-bit alphabet, which turns Devanagari into `?`; 2 is UCS-2. */
function getCoding({text}: Sms): number {
  return /^\p{ASCII}*$/u.test(text) ? 0 : 2;
}
