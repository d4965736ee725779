import sharp from 'sharp';
import {createBrand, createModel} from './catalogue.js';
import type {createEditor} from './users.js';
import type {TestServer} from '../support/setUpTestServer.js';

export type Editor = Awaited<ReturnType<typeof createEditor>>;

export function createImage(width = 64, height = 48) {
  return sharp({create: {width, height, channels: 3, background: '#C33'}})
    .jpeg()
    .toBuffer();
}

export async function uploadImage(editor: Editor, path = '/staff/media') {
  const {body} = await editor.client
    .post(path)
    .attach('photo', await createImage(), 'photo.jpg')
    .expect(201);
  return body;
}

/** A valid `POST /staff/<resource>` body for each editable resource. */
export const inputBuilders = {
  brands: async () => ({name: 'Tata', vehicleType: 'car'}),
  models: async (server: TestServer) => ({
    brandId: (await createBrand(server)).id,
    name: 'Nexon',
    bodyType: 'suv',
    status: 'launched',
  }),
  variants: async (server: TestServer) => ({
    modelId: (await createModel(server)).id,
    name: 'Smart',
    fuel: 'petrol',
    transmission: 'manual',
    exShowroomPrice: 799_990,
    specs: {Engine: [{label: 'Power', value: '118', unit: 'bhp'}]},
  }),
  dealers: async (server: TestServer) => ({
    name: 'Gulmohar Motors',
    brandIds: [(await createBrand(server)).id],
    vehicleType: 'car',
    lat: 18.52,
    lng: 73.86,
    addressText: 'FC Road',
    city: 'pune',
    phone: '+912025530000',
    loginPhone: '+919876543210',
    hours: '10 am – 7 pm',
    verified: true,
  }),
  articles: async (_server: TestServer, editor: Editor) => ({
    kind: 'news',
    title: 'Nexon gets a new engine',
    bodyHtml: '<p>It arrives in March.</p>',
    heroUrl: (await uploadImage(editor)).url,
    modelIds: [],
    publishedAt: '2024-01-01T00:00:00.000Z',
  }),
  'charge-rules': async () => ({
    chargeType: 'roadTax',
    stateCode: 'GA',
    vehicleType: 'car',
    fuels: ['petrol', 'diesel'],
    lowerBound: 0,
    upperBound: 1_000_000,
    ratePercent: 9,
    effectiveFrom: '1990-01-01',
    effectiveTo: '1990-12-31',
    source: 'Goa Motor Vehicles Tax Act',
    confidence: 'sourced',
    checkedOn: '2024-01-01',
  }),
};
