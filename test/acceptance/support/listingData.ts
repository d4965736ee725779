import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../../src/api/apiTypes';
import {getEditorClient} from './getEditorClient';

const PHOTO_PATH = path.join(__dirname, '../../fakes/fixtures/photo.jpg');

type ListingValues = Partial<Schemas['CreateListingRequest']>;

/** The default model name is random, because all checks share one database. */
export async function createPendingListing(
  sellerClient: AxiosInstance,
  values: ListingValues = {},
): Promise<Schemas['ListingDetail']> {
  const id = randomUUID();
  const {data} = await sellerClient.post('/listings', {
    id,
    vehicleType: 'car',
    customBrandName: 'Premier',
    customModelName: `Rio ${id.slice(0, 8)}`,
    year: 2019,
    fuel: 'petrol',
    transmission: 'manual',
    kmDriven: 42_000,
    owners: 1,
    city: 'pune',
    price: 485_000,
    photoUrls: [await uploadPhoto(sellerClient)],
    ...values,
  });
  return data;
}

export async function createLiveListing(
  sellerClient: AxiosInstance,
  values: ListingValues = {},
): Promise<Schemas['ListingDetail']> {
  const {id} = await createPendingListing(sellerClient, values);
  const editorClient = getEditorClient();
  await editorClient.post(`/staff/listings/${id}/approve`, {
    expectedVersion: 1,
  });
  const {data} = await sellerClient.get(`/listings/${id}`);
  return data;
}

async function uploadPhoto(client: AxiosInstance): Promise<string> {
  const bytes = new Uint8Array(await readFile(PHOTO_PATH));
  const formData = new FormData();
  formData.append(
    'photo',
    new File([bytes], 'photo.jpg', {type: 'image/jpeg'}),
  );
  const {data} = await client.post('/media', formData);
  return data.url;
}
