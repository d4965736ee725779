import {randomUUID} from 'node:crypto';
import {getEditorClient} from './getEditorClient';

/** Publishes a launched car, under a brand of its own, and returns its id. */
export async function createCar(
  modelValues: object,
  variantNames = ['Base'],
): Promise<string> {
  const client = getEditorClient();
  const {data: brand} = await client.post('/staff/brands', {
    name: `Brand ${randomUUID().slice(0, 8)}`,
    vehicleType: 'car',
  });
  const {data: model} = await client.post('/staff/models', {
    brandId: brand.id,
    name: 'Nexon',
    bodyType: 'suv',
    status: 'launched',
    ...modelValues,
  });
  for (const name of variantNames) {
    await client.post('/staff/variants', {
      modelId: model.id,
      name,
      fuel: 'petrol',
      transmission: 'manual',
      exShowroomPrice: 800_000,
    });
  }
  return model.id;
}
