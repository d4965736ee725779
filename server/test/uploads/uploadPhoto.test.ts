import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {users} from '../../src/db/schema/accounts.js';
import {rateLimits} from '../../src/db/schema/rateLimits.js';
import {deleteOrphanedPhotosJob} from '../../src/uploads/deleteOrphanedPhotosJob.js';
import {createListing} from '../factories/listings.js';
import {createEditor, createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

/** A smooth pattern that differs with `seed`. */
function createImage(width = 400, height = 300, seed = 1) {
  const pixels = Buffer.from(
    Array.from({length: 48}, (_, index) => (index * index * 37 * seed) % 251),
  );
  return sharp(pixels, {raw: {width: 8, height: 6, channels: 1}})
    .resize(width, height, {fit: 'fill'})
    .jpeg();
}

async function createUploader() {
  const user = await createSignedInUser(server);
  const uploadPhoto = (content: Buffer) =>
    user.client.post('/media').attach('photo', content, 'photo.jpg');
  const uploadImage = async (image = createImage()): Promise<string> =>
    (await uploadPhoto(await image.toBuffer()).expect(201)).body.url;
  return {...user, uploadPhoto, uploadImage};
}

async function createListingWithPhoto(image = createImage()) {
  const seller = await createUploader();
  const url = await seller.uploadImage(image);
  const {id} = await createListing(server, {
    sellerId: seller.id,
    photoUrls: [url],
  });
  return {seller, url, path: `/listings/${id}`};
}

test('a guest cannot upload', async () => {
  await server.guest.post('/media').expect(401);
});

test('rotates a photo and limits it to 1600 pixels', async () => {
  const {uploadPhoto} = await createUploader();
  const image = createImage(3200, 1600).withMetadata({orientation: 6});

  const response = await uploadPhoto(await image.toBuffer());

  expect(response.body).toMatchObject({width: 800, height: 1600});
});

test('strips GPS metadata', async () => {
  const {uploadImage} = await createUploader();
  const url = await uploadImage(
    createImage().withExif({IFD3: {GPSLatitude: '18/1 31/1 0/1'}}),
  );

  const response = await server.guest.get(url);

  expect((await sharp(response.body).metadata()).exif).toBeUndefined();
});

test('gives concurrent uploads separate URLs', async () => {
  const {uploadImage} = await createUploader();

  const urls = await Promise.all([uploadImage(), uploadImage(), uploadImage()]);

  expect(new Set(urls).size).toBe(3);
});

test('refuses a file over 10 MB', async () => {
  const {uploadPhoto} = await createUploader();

  await uploadPhoto(Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);
});

test.each(['', 'not a photo'])('refuses the file content "%s"', async text => {
  const {uploadPhoto} = await createUploader();

  const response = await uploadPhoto(Buffer.from(text));

  expect(response.body.errorCode).toBe('PHOTO_INVALID');
});

test('refuses the 301st upload of a day', async () => {
  const {uploadPhoto, uploadImage} = await createUploader();
  await uploadImage();
  await server.db.update(rateLimits).set({points: 300});

  await uploadPhoto(await createImage().toBuffer()).expect(429);
});

test('refuses a photo over 50 megapixels', async () => {
  const {uploadPhoto} = await createUploader();
  const image = sharp({
    create: {width: 8_000, height: 6_400, channels: 3, background: 'grey'},
  });

  await uploadPhoto(
    await image.jpeg({optimiseCoding: false}).toBuffer(),
  ).expect(413);
});

test('does not treat a text field as a file path', async () => {
  const {client} = await createUploader();

  const response = await client.post('/media').field('photo', 'photo.jpg');

  expect(response.body.fieldErrors.photo.errorCode).toBe('REQUIRED');
});

test('refuses a truncated multipart body', async () => {
  const {client} = await createUploader();

  await client
    .post('/media')
    .type('multipart/form-data; boundary=x')
    .send('--x\r\nContent-Disposition: form-data; name="photo"')
    .expect(400);
});

test('deletes an upload that no listing uses', async () => {
  const url = await (await createUploader()).uploadImage();

  await server.runQueuedJobs();

  await server.guest.get(url).expect(404);
});

test('keeps an upload that a listing uses', async () => {
  const {url} = await createListingWithPhoto();

  await server.runQueuedJobs();

  await server.guest.get(url).expect(200);
});

test('deletes every size of a photo with its listing', async () => {
  const {seller, url, path} = await createListingWithPhoto();
  await server.runQueuedJobs();

  await seller.client.delete(path);
  await server.runQueuedJobs();

  await server.guest.get(url).expect(404);
  await server.guest.get(`${url}?width=480`).expect(404);
});

test("keeps a deleted listing's photo that another listing uses", async () => {
  const {seller, url, path} = await createListingWithPhoto();
  await createListing(server, {sellerId: seller.id, photoUrls: [url]});

  await seller.client.delete(path);
  await server.runQueuedJobs();

  await server.guest.get(url).expect(200);
});

test('deletes a photo that an edit removes', async () => {
  const {seller, url, path} = await createListingWithPhoto();
  await server.runQueuedJobs();

  await seller.client
    .patch(path)
    .send({photoUrls: [await seller.uploadImage()]});
  await server.runQueuedJobs();

  await server.guest.get(url).expect(404);
});

test("deletes a deleted user's photos and no others", async () => {
  const {seller, url} = await createListingWithPhoto();
  const otherListing = await createListingWithPhoto();
  await server.db.delete(users).where(eq(users.id, seller.id));

  await deleteOrphanedPhotosJob.handler(server.context, {});

  await server.guest.get(url).expect(404);
  await server.guest.get(otherListing.url).expect(200);
});

test("shows a moderator a resized copy of another seller's photo", async () => {
  const original = await createListingWithPhoto(createImage(800, 600));
  const copy = await createListingWithPhoto(createImage(400, 300));
  const editor = await createEditor(server);

  const response = await editor.client.get(`/staff${copy.path}`);

  expect(response.body.reusedPhotos).toEqual([
    {url: copy.url, otherSellerPhotoUrl: original.url},
  ]);
});

test("does not flag a different photo or the seller's own copy", async () => {
  await createListingWithPhoto(createImage(400, 300, 2));
  const {seller, path} = await createListingWithPhoto();
  await seller.uploadImage();
  const editor = await createEditor(server);

  const response = await editor.client.get(`/staff${path}`);

  expect(response.body.reusedPhotos).toEqual([]);
});
