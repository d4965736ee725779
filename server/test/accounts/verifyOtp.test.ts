import {expect, test} from 'vitest';
import {deleteExpiredCredentialsJob} from '../../src/accounts/deleteExpiredCredentialsJob.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/calendar.js';
import {otpCodes} from '../../src/db/schema/accounts.js';
import {createUser} from '../factories/users.js';
import {OTP_CODE, setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const PHONE = '+919876543210';
const WRONG_CODE = '000000';

function requestCode() {
  return server.guest.post('/auth/otp/request').send({phone: PHONE});
}

function verifyCode(code: string, phone = PHONE) {
  return server.guest.post('/auth/otp/verify').send({phone, code});
}

function verifyConcurrently(code: string, count: number) {
  return Promise.all(Array.from({length: count}, () => verifyCode(code)));
}

async function submitTwentyWrongCodes() {
  for (let index = 0; index < 4; index++) {
    await requestCode();
    await verifyConcurrently(WRONG_CODE, 5);
    server.clock.advanceTime(MINUTE_MS);
  }
}

test('creates an account without a display name on first sign-in', async () => {
  await requestCode();

  const response = await verifyCode(OTP_CODE).expect(200);

  expect(response.body.user).toEqual({
    id: expect.any(String),
    phone: PHONE,
    phoneVerified: true,
    displayName: '',
    city: null,
    role: 'user',
    createdAt: server.clock.now().toISOString(),
  });
});

test("returns a token for the phone's existing account", async () => {
  const user = await createUser(server, {phone: PHONE});
  await requestCode();

  const {body} = await verifyCode(OTP_CODE);

  const profile = await server.guest
    .get('/me')
    .set('Authorization', `Bearer ${body.accessToken}`);
  expect(profile.body.id).toBe(user.id);
});

test('refuses a wrong code as OTP_INVALID', async () => {
  await requestCode();

  const response = await verifyCode(WRONG_CODE).expect(422);

  expect(response.body.errorCode).toBe('OTP_INVALID');
});

test('refuses the code of another phone', async () => {
  await requestCode();

  const response = await verifyCode(OTP_CODE, '+919876500000').expect(422);

  expect(response.body.errorCode).toBe('OTP_EXPIRED');
});

test('refuses a code after 10 minutes', async () => {
  await requestCode();
  server.clock.advanceTime(10 * MINUTE_MS);

  const response = await verifyCode(OTP_CODE);

  expect(response.body.errorCode).toBe('OTP_EXPIRED');
});

test('accepts a code once among concurrent attempts', async () => {
  await requestCode();

  const responses = await verifyConcurrently(OTP_CODE, 6);

  expect(responses.filter(response => response.ok)).toHaveLength(1);
});

test('accepts the right code on the fifth attempt', async () => {
  await requestCode();
  await verifyConcurrently(WRONG_CODE, 4);

  await verifyCode(OTP_CODE).expect(200);
});

test('ends a code after five wrong attempts', async () => {
  await requestCode();
  await verifyConcurrently(WRONG_CODE, 5);

  const response = await verifyCode(OTP_CODE);

  expect(response.body.errorCode).toBe('OTP_EXPIRED');
});

test('checks only five of many concurrent wrong attempts', async () => {
  await requestCode();

  const responses = await verifyConcurrently(WRONG_CODE, 30);

  expect(
    responses.filter(({body}) => body.errorCode === 'OTP_INVALID'),
  ).toHaveLength(5);
});

test('refuses codes and requests after 20 wrong codes in a day', async () => {
  await submitTwentyWrongCodes();
  server.clock.advanceTime(20 * HOUR_MS);
  await deleteExpiredCredentialsJob.handler(server.context, {});

  await requestCode().expect(429);
  await verifyCode(OTP_CODE).expect(429);
});

test('allows sign-in again a day after 20 wrong codes', async () => {
  await submitTwentyWrongCodes();
  server.clock.advanceTime(DAY_MS);
  await requestCode();

  await verifyCode(OTP_CODE).expect(200);
});

test('forgets a number that never signed in', async () => {
  await requestCode();
  server.clock.advanceTime(2 * DAY_MS);

  await deleteExpiredCredentialsJob.handler(server.context, {});

  expect(await server.db.$count(otpCodes)).toBe(0);
});

test('accepts a code that has spaces between its digits', async () => {
  await requestCode();

  await verifyCode([...OTP_CODE].join(' ')).expect(200);
});

test('accepts a code in Devanagari digits', async () => {
  const code = OTP_CODE.replace(/\d/g, digit =>
    '०१२३४५६७८९'.charAt(Number(digit)),
  );
  await requestCode();

  await verifyCode(code).expect(200);
});
