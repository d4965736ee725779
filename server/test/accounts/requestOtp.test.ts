import {expect, test} from 'vitest';
import {otpCodes} from '../../src/db/schema/accounts.js';
import {createPhone} from '../factories/users.js';
import {OTP_CODE, setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const PHONE = '+919876543210';

function requestCode(phone = PHONE, address = '203.0.113.1') {
  return server.guest
    .post('/auth/otp/request')
    .set('X-Forwarded-For', address)
    .send({phone});
}

async function requestSpacedCodes(count: number, address?: string) {
  for (let index = 0; index < count; index++) {
    await requestCode(PHONE, address);
    server.clock.advanceTime(30_000);
  }
}

test.each(['98765 43210', '+91-98765-43210', '098765 43210', '९८७६५४३२१०'])(
  'sends the code to the number typed as %s',
  async phone => {
    await requestCode(phone).expect(200);

    expect(server.smsSender.sentMessages).toMatchObject([
      {phone: PHONE, text: expect.stringContaining(OTP_CODE)},
    ]);
  },
);

test.each(['+14155550100', '022 2345 6789', '98765', ''])(
  'refuses "%s", which is not an Indian mobile number',
  async phone => {
    const response = await requestCode(phone).expect(422);

    expect(response.body.fieldErrors.phone.errorCode).toBe('INVALID');
  },
);

test('neither stores nor logs the code', async () => {
  await requestCode();

  const rows = await server.db.select().from(otpCodes);
  expect(JSON.stringify([rows, server.logLines])).not.toContain(OTP_CODE);
});

test('makes a resend wait 30 seconds', async () => {
  await requestCode();
  server.clock.advanceTime(10_000);

  await requestCode().expect(429).expect('Retry-After', '20');
});

test('sends one SMS for concurrent requests', async () => {
  await Promise.all(Array.from({length: 8}, () => requestCode()));

  expect(server.smsSender.sentMessages).toHaveLength(1);
});

test('refuses a sixth request in an hour for one phone from one address', async () => {
  await requestSpacedCodes(5);

  await requestCode().expect(429);
  expect(server.smsSender.sentMessages).toHaveLength(5);
});

test("does not let one address use up a phone's hourly limit", async () => {
  await requestSpacedCodes(20, '203.0.113.66');

  await requestCode(PHONE, '203.0.113.1').expect(200);
});

test('refuses a sixteenth request in an hour for one phone', async () => {
  for (const address of ['203.0.113.1', '203.0.113.2', '203.0.113.3']) {
    await requestSpacedCodes(5, address);
  }

  await requestCode(PHONE, '203.0.113.4').expect(429);
  expect(server.smsSender.sentMessages).toHaveLength(15);
});

test('refuses the 101st request in an hour from one address', async () => {
  for (let index = 0; index < 100; index++) {
    await requestCode(createPhone()).expect(200);
  }

  await requestCode().expect(429);
});

test('reports a gateway failure as SMS_UNAVAILABLE', async () => {
  server.smsSender.isFailing = true;

  const response = await requestCode().expect(503);

  expect(response.body.errorCode).toBe('SMS_UNAVAILABLE');
});

test('counts no failed send toward the resend delay or the limits', async () => {
  server.smsSender.isFailing = true;
  await requestSpacedCodes(5);
  await requestCode();
  server.smsSender.isFailing = false;

  await requestCode().expect(200);
});
