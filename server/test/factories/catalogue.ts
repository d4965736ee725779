import {brands, models, variants} from '../../src/db/schema/catalogue.js';
import type {TestServer} from '../support/setUpTestServer.js';

let recordCount = 0;

export async function createBrand(
  server: TestServer,
  values: Partial<typeof brands.$inferInsert> = {},
) {
  const [brand] = await server.db
    .insert(brands)
    .values({name: `Brand ${++recordCount}`, vehicleType: 'car', ...values})
    .returning();
  return brand;
}

export async function createModel(
  server: TestServer,
  values: Partial<typeof models.$inferInsert> = {},
) {
  const vehicleType = values.vehicleType ?? 'car';
  const [model] = await server.db
    .insert(models)
    .values({
      name: `Model ${++recordCount}`,
      vehicleType,
      bodyType: vehicleType === 'car' ? 'suv' : 'commuter',
      status: 'launched',
      ...values,
      brandId: values.brandId ?? (await createBrand(server, {vehicleType})).id,
    })
    .returning();
  return model;
}

export async function createVariant(
  server: TestServer,
  values: Partial<typeof variants.$inferInsert> = {},
) {
  const [variant] = await server.db
    .insert(variants)
    .values({
      name: `Variant ${++recordCount}`,
      fuel: 'petrol',
      transmission: 'manual',
      exShowroomPrice: 800_000,
      engineCc: 1197,
      lengthMm: 3995,
      ...values,
      modelId: values.modelId ?? (await createModel(server)).id,
    })
    .returning();
  return variant;
}
