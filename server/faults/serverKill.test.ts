import pLimit from 'p-limit';
import {expect, test} from 'vitest';
import {createMessageBody} from '../test/factories/enquiries.js';
import {createDeployment} from './support/createDeployment.js';
import {createMarketplace} from './support/createMarketplace.js';

const WRITE_COUNT = 30;
const CONCURRENT_WRITE_COUNT = 8;
const ACKNOWLEDGEMENTS_BEFORE_KILL = 10;

type Marketplace = Awaited<ReturnType<typeof createMarketplace>>;

const writeBuilders = {
  listings({seller, createListingBody}: Marketplace) {
    const body = createListingBody();
    return {
      id: body.id,
      send: () => seller.client.post('/listings').send(body),
    };
  },
  bookings({buyer, createBookingBody}: Marketplace) {
    const body = createBookingBody();
    return {
      id: body.id,
      send: () => buyer.client.post('/bookings').send(body),
    };
  },
  messages({buyer, messagesPath}: Marketplace) {
    const body = createMessageBody();
    return {
      id: body.messageId,
      send: () => buyer.client.post(messagesPath).send(body),
    };
  },
};

/** Kills the server while writes to `tableName` are in flight, then starts it again. */
async function interruptWrites(tableName: keyof typeof writeBuilders) {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const marketplace = await createMarketplace(deployment, server);
  const readIds = async () => {
    const rows = await deployment.postgres.queryRows(
      `SELECT id FROM ${tableName}`,
    );
    return rows.map(row => row.id);
  };
  const initialIds = await readIds();
  const writes = Array.from({length: WRITE_COUNT}, () =>
    writeBuilders[tableName](marketplace),
  );

  const acknowledgedIds: string[] = [];
  await pLimit(CONCURRENT_WRITE_COUNT).map(writes, async write => {
    const response = await write.send().catch(() => undefined);
    if (response?.ok) {
      acknowledgedIds.push(write.id);
    }
    if (acknowledgedIds.length === ACKNOWLEDGEMENTS_BEFORE_KILL) {
      await server.stopProcess('SIGKILL');
    }
  });
  expect(acknowledgedIds.length).toBeLessThan(WRITE_COUNT);
  await deployment.startServer();

  async function retryWrites() {
    await Promise.all(writes.map(write => write.send().expect(201)));
  }

  const expectedIds = [...initialIds, ...writes.map(write => write.id)];
  return {deployment, acknowledgedIds, expectedIds, readIds, retryWrites};
}

test.each(['listings', 'bookings', 'messages'] as const)(
  'SIGKILL loses no acknowledged %s, and retries add no duplicate',
  async tableName => {
    const {acknowledgedIds, expectedIds, readIds, retryWrites} =
      await interruptWrites(tableName);
    expect(await readIds()).toEqual(expect.arrayContaining(acknowledgedIds));

    await retryWrites();

    expect((await readIds()).sort()).toEqual(expectedIds.sort());
  },
);

test('SIGKILL and retries leave one dealer notification for each booking', async () => {
  const {deployment, expectedIds, retryWrites} =
    await interruptWrites('bookings');

  await retryWrites();

  const jobs = await deployment.postgres.queryRows(
    "SELECT data FROM pgboss.job WHERE name = 'notify-booking-dealer'",
  );
  expect(jobs.map(job => job.data.bookingId).sort()).toEqual(
    expectedIds.sort(),
  );
});
