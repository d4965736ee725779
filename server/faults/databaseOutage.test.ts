import {expect, test} from 'vitest';
import {connectToDatabase} from '../src/db/connectToDatabase.js';
import {openEventStream} from '../test/events/openEventStream.js';
import {createMessageBody} from '../test/factories/enquiries.js';
import {createDeployment} from './support/createDeployment.js';
import {createMarketplace} from './support/createMarketplace.js';

async function startMarketplace() {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const marketplace = await createMarketplace(deployment, server);
  return {...deployment, ...marketplace, server};
}

test.each(['fast', 'immediate'] as const)(
  'requests get 503 after a PostgreSQL stop in %s mode, then recover',
  async mode => {
    const {postgres, server, buyer, messagesPath, listingId} =
      await startMarketplace();
    const sendRequests = async () => {
      const responses = await Promise.all([
        server.guest.get('/health'),
        server.guest.get(`/listings/${listingId}`),
        buyer.client.get('/me'),
        buyer.client.post(messagesPath).send(createMessageBody()),
      ]);
      return responses.map(response => response.status);
    };

    await postgres.stopCluster(mode);
    expect(await sendRequests()).toEqual([503, 503, 503, 503]);

    await postgres.startCluster();
    expect(await sendRequests()).toEqual([200, 200, 200, 201]);
  },
);

test('a request gets 503 while PostgreSQL hangs, and the next one succeeds after it', async () => {
  const {postgres, server} = await startMarketplace();
  // Fills the pool, so that no request can open a connection to a new backend.
  await Promise.all(
    Array.from({length: 100}, () => server.guest.get('/listings')),
  );
  const resumeBackends = await postgres.suspendBackends();

  await server.guest.get('/listings').expect(503);

  resumeBackends();
  await server.guest.get('/listings').expect(200);
});

test('a write that waits for a lock gets 503, and its retry is stored once', async () => {
  const {postgres, buyer, messagesPath} = await startMarketplace();
  const body = createMessageBody();
  const lockHolder = await connectToDatabase(postgres.databaseUrl);
  await lockHolder.query('BEGIN; LOCK messages');

  await buyer.client.post(messagesPath).send(body).expect(503);
  await lockHolder.end();
  await buyer.client.post(messagesPath).send(body).expect(201);

  expect(
    await postgres.queryRows(
      `SELECT FROM messages WHERE id = '${body.messageId}'`,
    ),
  ).toHaveLength(1);
});

test('writes in flight during a PostgreSQL crash get 201 or 503', async () => {
  const {postgres, buyer, messagesPath} = await startMarketplace();
  const responses = Array.from({length: 100}, async () =>
    buyer.client.post(messagesPath).send(createMessageBody()),
  );
  await Promise.race(responses);

  await postgres.stopCluster('immediate');

  const statuses = (await Promise.all(responses)).map(({status}) => status);
  expect(new Set(statuses)).toEqual(new Set([201, 503]));
});

test('an open event stream resyncs and resumes after a PostgreSQL restart', async () => {
  const {postgres, server, seller, buyer, messagesPath, enquiryId} =
    await startMarketplace();
  const stream = await openEventStream(server.url, seller);

  await postgres.stopCluster('immediate');
  await postgres.startCluster();

  expect(await stream.readEvent()).toEqual({type: 'resync'});
  await buyer.client.post(messagesPath).send(createMessageBody()).expect(201);
  expect(await stream.readEvent()).toEqual({type: 'enquiry', id: enquiryId});
});

test('jobs resume after PostgreSQL stops while one is running', async () => {
  const {postgres, smsGateway, server, dealerPhone, createBookingBody} =
    await startMarketplace();
  const postBooking = () =>
    server.guest.post('/bookings').send(createBookingBody()).expect(201);
  const resumeResponses = smsGateway.pauseResponses();
  await postBooking();
  await expect.poll(() => smsGateway.getTexts(dealerPhone)).toHaveLength(1);

  await postgres.stopCluster('immediate');
  resumeResponses();
  await server.waitForOutput('A job result was not recorded');
  await postgres.startCluster();

  await postBooking();
  await expect.poll(() => smsGateway.getTexts(dealerPhone)).toHaveLength(2);
});
