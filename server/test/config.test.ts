import {afterEach, expect, test, vi} from 'vitest';
import {environmentSchema, readEnvironment} from '../src/config.js';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['TRUST_PROXY_HOPS', '', 'TRUST_PROXY_HOPS is not set'],
  ['AUTH_SECRET', 'short', 'AUTH_SECRET must have at least 32 characters'],
  [
    'SMS_GATEWAY_URL',
    'https://sms.test/?to={phone}',
    'SMS_GATEWAY_URL must contain {text}',
  ],
  [
    'SMS_GATEWAY_URL',
    'https://pahiya:secret@sms.test/?to={phone}&text={text}',
    'SMS_GATEWAY_URL must have its credentials in the query',
  ],
  [
    'MEDIA_STORE_URL',
    '/var/media',
    'MEDIA_STORE_URL must be a file:/// or s3:// URL',
  ],
])('names the problem with %s=%j', (name, value, expectedMessage) => {
  vi.stubEnv(name, value);

  expect(() => readEnvironment(environmentSchema)).toThrow(expectedMessage);
});
