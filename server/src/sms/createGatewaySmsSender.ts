import type {Sms, SmsSender} from './SmsSender.js';

const GATEWAY_TIMEOUT_MS = 8_000;

/** Sends each SMS as an HTTP GET of `urlTemplate` with its placeholders filled. */
export function createGatewaySmsSender(
  urlTemplate: string,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): SmsSender {
  return {
    async sendSms(sms) {
      const url = urlTemplate.replace(
        /\{(phone|text|templateId)\}/g,
        (_match, name: keyof Sms) => encodeURIComponent(sms[name] ?? ''),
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
