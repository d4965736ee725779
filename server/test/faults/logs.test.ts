import {expect, onTestFinished, test} from 'vitest';
import {createLogger} from '../../src/createLogger.js';
import {createGatewaySmsSender} from '../../src/sms/createGatewaySmsSender.js';
import {prepareBooking} from '../factories/bookings.js';
import {OTP_CODE, setUpTestServer} from '../support/setUpTestServer.js';
import {startHangingGateway} from './startHangingGateway.js';

const NATIONAL_NUMBER = '9822012345';
const phone = `+91${NATIONAL_NUMBER}`;

const server = await setUpTestServer();

/** PostgreSQL reports a violated CHECK with the whole row, phone number included. */
async function runWithRefusedWrites(tableName: string, action: () => unknown) {
  const pool = server.db.$client;
  await pool.query(
    `ALTER TABLE ${tableName} ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID`,
  );
  try {
    await action();
  } finally {
    await pool.query(`ALTER TABLE ${tableName} DROP CONSTRAINT refuse_writes`);
  }
}

function postAsGuest(path: string, body: object | string) {
  return server.guest.post(path).type('json').send(body);
}

/** Omits the numeric fields, whose digits could match a code by chance. */
function getLoggedText() {
  return server.logLines.join('').replace(/"(time|pid)":\d+/g, '');
}

test('logs no code, token or phone number in a sign-in and a booking with failures', async () => {
  const {context} = server;
  const gateway = await startHangingGateway();
  onTestFinished(() => void (context.smsSender = server.smsSender));
  context.smsSender = createGatewaySmsSender(gateway.urlTemplate, 10);
  await postAsGuest('/auth/otp/request', {phone}).expect(503);
  context.smsSender = server.smsSender;
  await runWithRefusedWrites('otp_codes', () =>
    postAsGuest('/auth/otp/request', {phone}).expect(500),
  );
  await postAsGuest('/auth/otp/request', {phone}).expect(200);
  await postAsGuest('/auth/otp/request', {phone}).expect(429);
  const verification = JSON.stringify({phone, code: OTP_CODE});
  await postAsGuest('/auth/otp/verify', `${verification}x`).expect(400);
  const {body: session} = await postAsGuest('/auth/otp/verify', verification);
  await runWithRefusedWrites('sessions', () =>
    postAsGuest('/auth/refresh', session).expect(500),
  );
  const {body: booking} = await prepareBooking(server, {phone});
  await runWithRefusedWrites('bookings', () =>
    postAsGuest('/bookings', booking)
      .auth(session.accessToken, {type: 'bearer'})
      .expect(500),
  );
  const {body: created} = await postAsGuest('/bookings', booking).expect(201);
  await runWithRefusedWrites('bookings', () =>
    server.guest
      .post(`/bookings/${booking.id}/cancel`)
      .set('X-Booking-Token', created.bookingToken)
      .expect(500),
  );
  await server.guest.get(`/search?q=${NATIONAL_NUMBER}`).expect(200);
  await server.guest.get(`/${NATIONAL_NUMBER}`).expect(404);

  const secrets = [
    NATIONAL_NUMBER,
    OTP_CODE,
    session.accessToken,
    session.refreshToken,
    created.bookingToken,
  ];
  expect(getLoggedText()).toContain('refuse_writes');
  expect(secrets.filter(secret => getLoggedText().includes(secret))).toEqual(
    [],
  );
});

test.each([
  ['a plain object', {message: 'Queue lost'}, {message: 'Queue lost'}],
  [
    'an error with a cause',
    new Error('fetch failed', {cause: new Error('connect ECONNREFUSED')}),
    {cause: {message: 'connect ECONNREFUSED'}},
  ],
])('logs the reason in %s', (_description, error, expectedFields) => {
  const lines: string[] = [];

  createLogger('info', {write: line => lines.push(line)}).error({error});

  expect(JSON.parse(lines[0]).error).toMatchObject(expectedFields);
});
