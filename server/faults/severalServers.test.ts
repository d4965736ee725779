import {expect, test} from 'vitest';
import {openEventStream} from '../test/events/openEventStream.js';
import {createMessageBody} from '../test/factories/enquiries.js';
import {createPhone} from '../test/factories/users.js';
import {createDeployment} from './support/createDeployment.js';
import {createMarketplace} from './support/createMarketplace.js';
import {PORTS} from './support/ports.js';
import {createClient, signIn} from './support/signIn.js';
import {startSeaweed} from './support/startSeaweed.js';

/** Starts both at once on an empty database, so their migrations compete. */
async function startTwoServers(environment: NodeJS.ProcessEnv = {}) {
  const deployment = await createDeployment(environment);
  const [first, second] = await Promise.all([
    deployment.startServer(PORTS.firstServer),
    deployment.startServer(PORTS.secondServer),
  ]);
  return {deployment, first, second};
}

test('a session from one server works on the other, and ends on both', async () => {
  const {deployment, first, second} = await startTwoServers();
  const {refreshToken} = await signIn(deployment, first, createPhone());

  const {body: tokens} = await second.guest
    .post('/auth/refresh')
    .send({refreshToken})
    .expect(200);
  await createClient(first, tokens.accessToken).get('/me').expect(200);
  await second.guest.post('/auth/logout').send(tokens).expect(204);

  await createClient(first, tokens.accessToken).get('/me').expect(401);
});

test('two servers share one rate limit, whatever X-Forwarded-For claims', async () => {
  const {first, second} = await startTwoServers();

  const responses = await Promise.all(
    Array.from({length: 30}, (_value, index) =>
      (index % 2 ? first : second).guest
        .post('/feedback')
        .set('X-Forwarded-For', `203.0.113.${index}`)
        .send({text: 'The map is useful.', appVersion: '1.0.0'}),
    ),
  );

  expect(responses.filter(response => response.ok)).toHaveLength(20);
});

test('each job runs on only one of two servers', async () => {
  const {deployment, first, second} = await startTwoServers();
  const {dealerPhone, createBookingBody} = await createMarketplace(
    deployment,
    first,
  );

  await Promise.all(
    Array.from({length: 20}, (_value, index) =>
      (index % 2 ? first : second).guest
        .post('/bookings')
        .send(createBookingBody())
        .expect(201),
    ),
  );

  await expect
    .poll(() =>
      deployment.postgres.queryRows(
        "SELECT DISTINCT state FROM pgboss.job WHERE name = 'notify-booking-dealer'",
      ),
    )
    .toEqual([{state: 'completed'}]);
  expect(deployment.smsGateway.getTexts(dealerPhone)).toHaveLength(20);
});

test('a message sent through one server reaches a stream on the other', async () => {
  const {deployment, first, second} = await startTwoServers();
  const {seller, buyer, messagesPath, enquiryId} = await createMarketplace(
    deployment,
    first,
  );
  const stream = await openEventStream(second.url, seller);

  await buyer.client.post(messagesPath).send(createMessageBody()).expect(201);

  expect(await stream.readEvent()).toEqual({type: 'enquiry', id: enquiryId});
});

test('a photo in S3 is served and deleted by the server that did not store it', async () => {
  const {environment} = await startSeaweed();
  const {deployment, first, second} = await startTwoServers(environment);
  const {seller, photoUrl, listingId} = await createMarketplace(
    deployment,
    first,
  );
  await first.stopProcess('SIGTERM');
  const getStatuses = () =>
    Promise.all(
      ['', '?width=480', '?width=960'].map(query =>
        second.guest.get(photoUrl + query).then(response => response.status),
      ),
    );
  expect(await getStatuses()).toEqual([200, 200, 200]);

  await createClient(second, seller.accessToken)
    .delete(`/listings/${listingId}`)
    .expect(204);

  await expect.poll(getStatuses).toEqual([404, 404, 404]);
});
