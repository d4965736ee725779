import {afterEach, expect, test, vi} from 'vitest';
import {getStoreKey} from '../../src/media/mediaUrls.js';
import {createImage, uploadImage} from '../factories/staff.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const STORE_ERROR = new Error('ENOSPC: no space left on device');

const server = await setUpTestServer();
const {mediaStore} = server.context;

afterEach(() => vi.restoreAllMocks());

/** The first write stores one byte and rejects. Returns every key that is written. */
function failFirstWrite() {
  const {writeFile} = mediaStore;
  const keys: string[] = [];
  vi.spyOn(mediaStore, 'writeFile').mockImplementation(async (key, content) => {
    if (keys.push(key) > 1) {
      return writeFile(key, content);
    }
    await writeFile(key, content.subarray(0, 1));
    throw STORE_ERROR;
  });
  return keys;
}

test.each([
  ['/media', 'photo', await createImage()],
  ['/staff/media', 'photo', await createImage()],
  ['/staff/brochures', 'brochure', Buffer.from('%PDF-1.4 %%EOF')],
])(
  'a failed write for POST %s gives 503 and leaves no file',
  async (path, fieldName, content) => {
    const {client} = await createEditor(server);
    const keys = failFirstWrite();

    await client.post(path).attach(fieldName, content, 'file').expect(503);

    const files = await Promise.all(keys.map(mediaStore.readFile));
    expect(new Set(files)).toEqual(new Set([null]));
  },
);

test('a job deletes the files of a failed upload that the store would not delete', async () => {
  const {client} = await createEditor(server);
  const keys = failFirstWrite();
  vi.spyOn(mediaStore, 'deleteFile').mockRejectedValue(STORE_ERROR);
  await client
    .post('/media')
    .attach('photo', await createImage(), 'photo.jpg')
    .expect(503);
  vi.restoreAllMocks();

  await server.runQueuedJobs();

  const files = await Promise.all(keys.map(mediaStore.readFile));
  expect(files).toEqual([null, null, null]);
});

test('a failed read gives a 503 that clients do not cache', async () => {
  const {url} = await uploadImage(await createEditor(server));
  vi.spyOn(mediaStore, 'readFile').mockRejectedValue(STORE_ERROR);

  const {status, headers} = await server.guest.get(url);

  expect([status, headers['cache-control']]).toEqual([503, 'no-store']);
});

test('a failed deletion succeeds when its job is retried', async () => {
  const {url} = await uploadImage(await createEditor(server), '/media');
  vi.spyOn(mediaStore, 'deleteFile').mockRejectedValueOnce(STORE_ERROR);
  await expect(server.runQueuedJobs()).rejects.toThrow('store is unavailable');

  await server.runQueuedJobs();

  expect(await mediaStore.readFile(getStoreKey(url))).toBeNull();
});
