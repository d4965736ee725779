import {afterEach, expect, test} from 'vitest';
import {startWorkers} from '../../src/jobs/startWorkers.js';
import {createGatewaySmsSender} from '../../src/sms/createGatewaySmsSender.js';
import {createGuestBooking} from '../factories/bookings.js';
import {createPhone} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';
import {startHangingGateway} from './startHangingGateway.js';

const POLL_OPTIONS = {timeout: 25_000};

/** Above the size of the database pool. */
const WAITING_REQUEST_COUNT = 12;

const server = await setUpTestServer();

afterEach(() => {
  server.context.smsSender = server.smsSender;
});

async function useHangingGateway(timeoutMs: number) {
  const gateway = await startHangingGateway();
  server.context.smsSender = createGatewaySmsSender(
    gateway.urlTemplate,
    timeoutMs,
  );
  return gateway;
}

async function requestCode(phone = createPhone()) {
  return server.guest.post('/auth/otp/request').send({phone});
}

test('a gateway timeout gives 503', async () => {
  const phone = createPhone();
  await useHangingGateway(10);

  const {status, body} = await requestCode(phone);

  expect([status, body.errorCode]).toEqual([503, 'SMS_UNAVAILABLE']);
});

test('a user can retry at once after a gateway timeout', async () => {
  const phone = createPhone();
  await useHangingGateway(10);
  await requestCode(phone);
  server.context.smsSender = server.smsSender;

  const {status} = await requestCode(phone);

  expect(status).toBe(200);
});

test('requests that wait for the gateway do not exhaust the database pool', async () => {
  const gateway = await useHangingGateway(60_000);
  const responses = Array.from({length: WAITING_REQUEST_COUNT}, () =>
    requestCode(),
  );
  await expect
    .poll(gateway.getRequestCount, POLL_OPTIONS)
    .toBe(WAITING_REQUEST_COUNT);

  const {status} = await server.guest.get('/health');

  expect(status).toBe(200);
  gateway.dropConnections();
  await Promise.all(responses);
});

test('a booking succeeds while the gateway hangs, and its SMS is queued for a retry', async () => {
  await useHangingGateway(10);
  await createGuestBooking(server);

  await startWorkers(server.context);

  await expect
    .poll(async () => {
      const {rows} = await server.db.$client.query(
        "SELECT state FROM pgboss.job WHERE name = 'notify-booking-dealer'",
      );
      return rows;
    }, POLL_OPTIONS)
    .toEqual([{state: 'retry'}]);
});
