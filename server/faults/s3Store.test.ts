import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {createImage} from '../test/factories/staff.js';
import {createDeployment} from './support/createDeployment.js';
import {createMarketplace} from './support/createMarketplace.js';
import {startSeaweed} from './support/startSeaweed.js';

/** Larger than the socket buffers, so that a paused client stops the read from S3. */
const BROCHURE = Buffer.from(`%PDF-${' '.repeat(19_000_000)}%%EOF`);

/** Above the SDK's default of 50 sockets. */
const PAUSED_DOWNLOAD_COUNT = 55;

/** Longer than every timeout of the S3 client. */
const PAUSE_DURATION_MS = 12_000;

async function startMarketplaceOnS3() {
  const seaweed = await startSeaweed();
  const deployment = await createDeployment(seaweed.environment);
  const server = await deployment.startServer();
  return {seaweed, server, ...(await createMarketplace(deployment, server))};
}

async function startPausedDownloads(downloadCount: number) {
  const {server, editor, photoUrl} = await startMarketplaceOnS3();
  const {body} = await editor.client
    .post('/staff/brochures')
    .attach('brochure', BROCHURE, 'brochure.pdf')
    .expect(201);
  const downloads = await Promise.all(
    Array.from({length: downloadCount}, async () => {
      const request = get(server.url + body.url, {agent: false});
      const [response] = await once(request, 'response');
      return response as IncomingMessage;
    }),
  );
  return {server, photoUrl, downloads};
}

test('a hanging S3 server gives 503 for media only, and media recovers with it', async () => {
  const {seaweed, server, seller, photoUrl} = await startMarketplaceOnS3();
  const image = await createImage();
  const sendRequests = async () => {
    const responses = await Promise.all([
      server.guest.get(photoUrl),
      seller.client.post('/media').attach('photo', image, 'photo.jpg'),
      server.guest.get('/listings'),
    ]);
    return responses.map(response => response.status);
  };

  seaweed.sendSignal('SIGSTOP');
  expect(await sendRequests()).toEqual([503, 503, 200]);

  seaweed.sendSignal('SIGCONT');
  await expect.poll(sendRequests).toEqual([200, 201, 200]);
});

test('a download from S3 survives a pause of its client', async () => {
  const {downloads} = await startPausedDownloads(1);

  await setTimeout(PAUSE_DURATION_MS);

  expect((await buffer(downloads[0])).length).toBe(BROCHURE.length);
});

test('paused downloads do not block a photo', async () => {
  const {server, photoUrl, downloads} = await startPausedDownloads(
    PAUSED_DOWNLOAD_COUNT,
  );

  await server.guest.get(photoUrl).expect(200);

  expect(downloads.filter(({statusCode}) => statusCode !== 200)).toEqual([]);
  downloads.forEach(download => download.destroy());
});
