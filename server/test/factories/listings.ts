import {randomUUID} from 'node:crypto';
import {listings} from '../../src/db/schema/listings.js';
import {uploads} from '../../src/db/schema/uploads.js';
import {createLivePeriod} from '../../src/listings/listingLifecycle.js';
import type {TestServer} from '../support/setUpTestServer.js';
import {createModel} from './catalogue.js';
import {createSignedInUser, createUser} from './users.js';

export const VEHICLE_FACTS = {
  year: 2019,
  fuel: 'petrol',
  transmission: 'manual',
  kmDriven: 42_000,
  owners: 1,
  city: 'pune',
  price: 485_000,
  description: 'Serviced on schedule.',
} as const;

/** An `uploads` row with no files behind it. */
export async function createUpload(server: TestServer, uploaderId: string) {
  const url = `/media/listings/${randomUUID()}.jpg`;
  await server.db
    .insert(uploads)
    .values({url, uploaderId, width: 1600, height: 1000});
  return url;
}

/** Live unless `status` is given. */
export async function createListing(
  server: TestServer,
  values: Partial<typeof listings.$inferInsert> = {},
) {
  const now = server.clock.now();
  const {status = 'live', vehicleType = 'car'} = values;
  const sellerId = values.sellerId ?? (await createUser(server)).id;
  const model = values.customModelName
    ? undefined
    : await resolveModel(server, {...values, vehicleType});
  const isApproved = status !== 'pending' && status !== 'rejected';
  const [listing] = await server.db
    .insert(listings)
    .values({
      id: randomUUID(),
      ...VEHICLE_FACTS,
      ...(isApproved && {...createLivePeriod(now), approvedAt: now}),
      ...(status === 'expired' && {expiresAt: now}),
      vehicleType,
      brandId: model?.brandId,
      modelId: model?.id,
      createdAt: now,
      submittedAt: now,
      ...values,
      status,
      sellerId,
      photoUrls: values.photoUrls ?? [await createUpload(server, sellerId)],
    })
    .returning();
  return listing;
}

/** A listing with its signed-in seller's `client` and its API `path`. */
export async function createOwnListing(
  server: TestServer,
  values: Partial<typeof listings.$inferInsert> = {},
) {
  const seller = await createSignedInUser(server);
  const listing = await createListing(server, {sellerId: seller.id, ...values});
  return {
    listing,
    seller,
    client: seller.client,
    path: `/listings/${listing.id}`,
  };
}

/** A valid body for `POST /listings`. */
export async function createListingBody(server: TestServer, sellerId: string) {
  const model = await createModel(server);
  return {
    id: randomUUID(),
    ...VEHICLE_FACTS,
    vehicleType: 'car',
    brandId: model.brandId,
    modelId: model.id,
    photoUrls: [await createUpload(server, sellerId)],
  };
}

async function resolveModel(
  server: TestServer,
  {brandId, modelId, vehicleType}: Partial<typeof listings.$inferInsert>,
) {
  return modelId
    ? {id: modelId, brandId: brandId ?? (await findBrandId(server, modelId))}
    : createModel(server, {vehicleType, brandId: brandId ?? undefined});
}

async function findBrandId(server: TestServer, modelId: string) {
  const {rows} = await server.db.$client.query(
    'SELECT brand_id FROM models WHERE id = $1',
    [modelId],
  );
  return rows[0].brand_id;
}
