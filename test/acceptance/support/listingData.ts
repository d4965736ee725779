import {randomUUID} from 'node:crypto';
import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../../src/api/apiTypes';
import {getEditorClient} from './getEditorClient';
import {uploadPhoto} from './uploadPhoto';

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
    photoUrls: [await uploadPhoto(sellerClient, '/media')],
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
