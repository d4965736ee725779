import {expect, test} from 'vitest';
import {openEventStream} from '../test/events/openEventStream.js';
import {createPhone} from '../test/factories/users.js';
import {createDeployment} from './support/createDeployment.js';
import {createMarketplace} from './support/createMarketplace.js';

test('SIGTERM ends event streams, finishes an open request and exits with 0', async () => {
  const {smsGateway, startServer} = await createDeployment();
  const server = await startServer();
  const stream = await openEventStream(server.url);
  const phone = createPhone();
  const resumeResponses = smsGateway.pauseResponses();
  const status = server.guest
    .post('/auth/otp/request')
    .send({phone})
    .then(response => response.status);
  await expect.poll(() => smsGateway.getTexts(phone)).toHaveLength(1);

  const exitCode = server.stopProcess('SIGTERM');

  expect(await stream.readEvent()).toBeUndefined();
  resumeResponses();
  expect(await status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('SIGTERM lets a running job finish and records its result', async () => {
  const deployment = await createDeployment();
  const {postgres, smsGateway} = deployment;
  const server = await deployment.startServer();
  const {dealerPhone, createBookingBody} = await createMarketplace(
    deployment,
    server,
  );
  const stream = await openEventStream(server.url);
  const resumeResponses = smsGateway.pauseResponses();
  await server.guest.post('/bookings').send(createBookingBody()).expect(201);
  await expect.poll(() => smsGateway.getTexts(dealerPhone)).toHaveLength(1);

  const exitCode = server.stopProcess('SIGTERM');
  await stream.readEvent();
  resumeResponses();

  expect(await exitCode).toBe(0);
  expect(
    await postgres.queryRows(
      "SELECT state FROM pgboss.job WHERE name = 'notify-booking-dealer'",
    ),
  ).toEqual([{state: 'completed'}]);
});

test('SIGTERM exits with 0 while PostgreSQL is down', async () => {
  const {postgres, startServer} = await createDeployment();
  const server = await startServer();
  await openEventStream(server.url);
  await postgres.stopCluster('immediate');

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});
