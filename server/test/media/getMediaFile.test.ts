import {randomUUID} from 'node:crypto';
import {connect} from 'node:net';
import {PassThrough} from 'node:stream';
import sharp from 'sharp';
import {expect, onTestFinished, test, vi} from 'vitest';
import {encodePhoto} from '../../src/media/encodePhoto.js';
import {writePhoto} from '../../src/media/photoStorage.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

/** Noise is the worst case for compression. */
async function storeNoisyPhoto(collection = 'editorial') {
  const noise = {type: 'gaussian', mean: 128, sigma: 60} as const;
  const input = await sharp({
    create: {width: 1000, height: 625, channels: 3, background: 'grey', noise},
  })
    .jpeg()
    .toBuffer();
  const url = `/media/${collection}/${randomUUID()}.jpg`;
  await writePhoto(
    server.context.mediaStore,
    url,
    await encodePhoto(input, 1600),
  );
  return url;
}

test('serves a card photo under 25 KB', async () => {
  const response = await server.guest
    .get(`${await storeNoisyPhoto()}?width=480`)
    .expect(200);

  expect(response.body.length).toBeLessThan(25_000);
});

test.each([
  ['?width=300', 480],
  ['?width=481', 960],
  ['', 1000],
])('serves "%s" at %i pixels', async (query, expectedWidth) => {
  const response = await server.guest.get((await storeNoisyPhoto()) + query);

  expect((await sharp(response.body).metadata()).width).toBe(expectedWidth);
});

test.each([
  ['editorial', 'max-age=31536000'],
  ['listings', 'max-age=86400'],
])('caches %s photos with %s', async (collection, expectedDirective) => {
  const response = await server.guest.get(await storeNoisyPhoto(collection));

  expect(response.headers['cache-control']).toContain(expectedDirective);
});

test.each([`${randomUUID()}.jpg`, '..%2F..%2Fpackage.json'])(
  'answers 404 for %s',
  async fileName => {
    await server.guest.get(`/media/editorial/${fileName}`).expect(404);
  },
);

test('closes the file of a request that was still queued when its client left', async () => {
  const bodies: PassThrough[] = [];
  const readFile = vi
    .spyOn(server.context.mediaStore, 'readFile')
    .mockImplementation(async () => {
      const body = new PassThrough();
      bodies.push(body);
      return {body, sizeBytes: 5};
    });
  onTestFinished(() => readFile.mockRestore());
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(
    `GET /media/editorial/${randomUUID()}.jpg HTTP/1.1\r\nHost: pahiya.test\r\n\r\n`.repeat(
      2,
    ),
  );
  await expect.poll(() => bodies).toHaveLength(2);

  socket.destroy();

  await expect
    .poll(() => bodies.map(body => body.destroyed))
    .toEqual([true, true]);
});
