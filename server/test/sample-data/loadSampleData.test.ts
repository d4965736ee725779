import {eq, isNotNull} from 'drizzle-orm';
import {expect, it, vi} from 'vitest';
import {createTestUsers} from '../../dev/createTestUsers.js';
import {createSampleId} from '../../dev/sample-data/createSampleId.js';
import {loadSampleData} from '../../dev/sample-data/loadSampleData.js';
import {users} from '../../src/db/schema/accounts.js';
import {brands} from '../../src/db/schema/catalogue.js';
import {dealers} from '../../src/db/schema/dealers.js';
import {listings} from '../../src/db/schema/listings.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

// Without a cache, a load renders several hundred images.
vi.setConfig({testTimeout: 240_000});

const server = await setUpTestServer();

it('gives no phone number access to the console', async () => {
  await runLoad();

  expect(await server.db.$count(users, eq(users.role, 'editor'))).toBe(0);
  expect(await server.db.$count(dealers, isNotNull(dealers.loginPhone))).toBe(
    0,
  );
});

it('serves a sample model with its card photo and brochure', async () => {
  await runLoad();

  const {body: model} = await server.guest.get(
    `/models/${createSampleId('car/hyundai/creta')}`,
  );

  expect(model).toMatchObject({name: 'Creta', priceMin: 1_073_000});
  await server.guest
    .get(`${model.coverUrl}?width=480`)
    .expect('Content-Type', 'image/webp');
  await server.guest
    .get(model.brochureUrl)
    .expect('Content-Type', 'application/pdf');
});

it('shares no photo file between listings', async () => {
  await runLoad();

  const rows = await server.db.select().from(listings);

  const photoUrls = rows.flatMap(row => row.photoUrls);
  expect(photoUrls.length).toBeGreaterThan(rows.length);
  expect(new Set(photoUrls).size).toBe(photoUrls.length);
});

it('commits no row when a file cannot be written', async () => {
  const failingStore = {
    ...server.context.mediaStore,
    writeFile: () => Promise.reject(new Error('No space left on device')),
  };

  await expect(runLoad(failingStore)).rejects.toThrow();

  expect(await server.db.$count(brands)).toBe(0);
});

async function runLoad(mediaStore = server.context.mediaStore) {
  await createTestUsers(server.db);
  await loadSampleData({...server.context, mediaStore}, () => {});
}
