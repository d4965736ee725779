import {createHmac} from 'node:crypto';
import type {AppContext} from './context.js';

/** HMAC of `value` under `AUTH_SECRET`; `purpose` separates the uses of that key. */
export function createKeyedHash(
  context: AppContext,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', context.settings.authSecret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
