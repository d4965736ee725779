import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createBrand, createModel} from '../factories/catalogue.js';
import {createDealer} from '../factories/dealers.js';
import {createDealerEnquiry} from '../factories/enquiries.js';
import {createListing} from '../factories/listings.js';
import {createImage, inputBuilders, uploadImage} from '../factories/staff.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const MISSING_PHOTO_URL = `/media/editorial/${randomUUID()}.jpg`;
const PDF_TEXT = '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n';

test("the app shows a model's photos in the editor's order", async () => {
  const editor = await createEditor(server);
  const photos = [
    {...(await uploadImage(editor)), credit: 'Tata Motors'},
    await uploadImage(editor),
  ];
  const colours = [{name: 'Red', hex: '#CC3333', photoUrl: photos[1].url}];

  const {body: model} = await editor.client
    .post('/staff/models')
    .send({...(await inputBuilders.models(server)), photos, colours});

  const {body} = await server.guest.get(`/models/${model.id}`);
  expect(body).toMatchObject({photos, colours, coverUrl: photos[0].url});
});

test.each([
  ['models', 'bodyType', {bodyType: 'scooter'}],
  ['models', 'brandId', {brandId: randomUUID()}],
  ['models', 'expectedPriceMax', {expectedPriceMin: 900_000}],
  [
    'models',
    'expectedPriceMax',
    {expectedPriceMin: 900_000, expectedPriceMax: 800_000},
  ],
  ['models', 'expectedLaunch', {expectedLaunch: '0000-01-01'}],
  [
    'models',
    'photos',
    {photos: [{url: MISSING_PHOTO_URL, width: 1, height: 1}]},
  ],
  [
    'models',
    'colours',
    {colours: [{name: 'Red', hex: '#CC3333', photoUrl: MISSING_PHOTO_URL}]},
  ],
  ['variants', 'modelId', {modelId: randomUUID()}],
  ['dealers', 'brandIds', {vehicleType: 'bike'}],
  ['dealers', 'city', {city: 'atlantis'}],
  ['dealers', 'lat', {lat: 73.86, lng: 18.52}],
] as const)('%s reports %s for %j', async (resource, fieldName, values) => {
  const {client} = await createEditor(server);

  const {body} = await client
    .post(`/staff/${resource}`)
    .send({...(await inputBuilders[resource](server)), ...values})
    .expect(422);

  expect(body.fieldErrors).toHaveProperty(fieldName);
});

describe('a record in use', () => {
  async function deleteRecord(path: string) {
    const {client} = await createEditor(server);
    return (await client.delete(path).expect(409)).body;
  }

  test('a brand names its models and dealers', async () => {
    const {id} = await createBrand(server, {name: 'Tata'});
    await createModel(server, {brandId: id});
    await createDealer(server, {brandIds: [id]});

    expect(await deleteRecord(`/staff/brands/${id}`)).toEqual({
      errorCode: 'RECORD_IN_USE',
      message: 'Tata is used by models (1), dealers (1)',
    });
  });

  test('a model names its listings', async () => {
    const {id, brandId} = await createModel(server);
    await createListing(server, {brandId, modelId: id});

    const {message} = await deleteRecord(`/staff/models/${id}`);

    expect(message).toContain('listings (1)');
  });

  test('a dealer names its enquiries', async () => {
    const {dealer} = await createDealerEnquiry(server);

    const {message} = await deleteRecord(`/staff/dealers/${dealer.id}`);

    expect(message).toContain('enquiries (1)');
  });

  test('a brand with models keeps its vehicle type', async () => {
    const {client} = await createEditor(server);
    const {brandId} = await createModel(server);

    const {body} = await client
      .put(`/staff/brands/${brandId}`)
      .send({name: 'Tata', vehicleType: 'bike', expectedVersion: 1})
      .expect(422);

    expect(body.fieldErrors).toHaveProperty('vehicleType');
  });
});

describe('uploads', () => {
  async function postFile(path: string, fieldName: string, content: Buffer) {
    const {client} = await createEditor(server);
    return client.post(path).attach(fieldName, content, 'upload');
  }

  test('a photo is reduced to 2560 pixels', async () => {
    const image = await createImage(3000, 1500);

    const {body} = await postFile('/staff/media', 'photo', image);

    expect(body).toMatchObject({width: 2560, height: 1280});
  });

  test('a brochure is served as a PDF', async () => {
    const pdf = Buffer.from(PDF_TEXT);

    const {body} = await postFile('/staff/brochures', 'brochure', pdf);

    await server.guest.get(body.url).expect('Content-Type', 'application/pdf');
  });

  test.each([
    ['that is not a PDF', '<html>%%EOF</html>', 422],
    ['that is truncated', PDF_TEXT.slice(0, 20), 422],
    ['over 20 MB', PDF_TEXT.padEnd(21 * 1024 * 1024), 413],
  ])('a brochure %s is refused', async (_title, text, expectedStatus) => {
    const content = Buffer.from(text);

    const {status} = await postFile('/staff/brochures', 'brochure', content);

    expect(status).toBe(expectedStatus);
  });
});
