import {cp} from 'node:fs/promises';
import {pathToFileURL} from 'node:url';
import {expect, test} from 'vitest';
import {createDeployment} from './support/createDeployment.js';
import {createMarketplace} from './support/createMarketplace.js';
import {createTemporaryDirectory} from './support/createTemporaryDirectory.js';
import {PORTS} from './support/ports.js';

test('a restored backup has the listings, photos, messages and sessions, and runs jobs', async () => {
  const deployment = await createDeployment();
  const {postgres, smsGateway} = deployment;
  const server = await deployment.startServer();
  const marketplace = await createMarketplace(deployment, server);
  const readContent = async () => {
    const responses = await Promise.all(
      ['/listings', marketplace.photoUrl, marketplace.messagesPath].map(path =>
        marketplace.buyer.client.get(path).expect(200),
      ),
    );
    return responses.map(response => response.body);
  };
  const expectedContent = await readContent();
  const mediaCopyDirectory = await createTemporaryDirectory();
  await postgres.runTool(
    'pg_dump',
    '--format=custom',
    '--file=pahiya.dump',
    postgres.databaseUrl,
  );
  await cp(deployment.mediaDirectory, mediaCopyDirectory, {recursive: true});
  await server.stopProcess('SIGTERM');

  const restoredUrl = await postgres.createDatabase('restored');
  await postgres.runTool(
    'pg_restore',
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restoredUrl}`,
    'pahiya.dump',
  );
  const restoredServer = await deployment.startServer(PORTS.firstServer, {
    DATABASE_URL: restoredUrl,
    MEDIA_STORE_URL: pathToFileURL(mediaCopyDirectory).href,
  });

  expect(await readContent()).toEqual(expectedContent);
  await restoredServer.guest
    .post('/bookings')
    .send(marketplace.createBookingBody())
    .expect(201);
  await expect
    .poll(() => smsGateway.getTexts(marketplace.dealerPhone))
    .toHaveLength(1);
});
