import {arrayContains, eq, sql} from 'drizzle-orm';
import type {Transaction} from '../../db/database.js';
import {articles} from '../../db/schema/articles.js';
import {bookings} from '../../db/schema/bookings.js';
import {
  brands,
  colours,
  models,
  photos,
  variants,
} from '../../db/schema/catalogue.js';
import {listings} from '../../db/schema/listings.js';
import {reviews} from '../../db/schema/reviews.js';
import {upsertRows} from '../../db/upsertRows.js';
import {createFieldError} from '../../http/ApiError.js';
import {assertMediaStored} from '../media/assertMediaStored.js';
import {assertFieldUnused} from '../resources/assertFieldUnused.js';
import {createWriteRoutes} from '../resources/createWriteRoutes.js';
import type {Usage} from '../resources/Resource.js';
import {expectedVersionSchema} from '../staffFieldSchemas.js';
import {BODY_TYPES} from './bodyTypes.js';
import {modelResource} from './modelResource.js';
import {modelInputSchema, type ModelInput} from './modelSchemas.js';

export const modelWriteRoutes = createWriteRoutes(modelResource, {
  createSchema: modelInputSchema.meta({id: 'CreateModelRequest'}),
  updateSchema: modelInputSchema
    .extend({expectedVersion: expectedVersionSchema})
    .meta({id: 'UpdateModelRequest'}),
  getLabel: model => `${model.brandName} ${model.name}`,
  async prepareInput(context, input) {
    const photoUrls = input.photos.map(photo => photo.url);
    assertValidPriceRange(input);
    assertColoursUsePhotos(input.colours, photoUrls);
    await assertMediaStored(context, 'photos', photoUrls);
    await assertMediaStored(context, 'brochureUrl', [input.brochureUrl]);
    return input;
  },
  async saveRecord(tx, values, {context, previousItem}) {
    if (previousItem && previousItem.brandId !== values.brandId) {
      await assertFieldUnused(tx, 'brandId', listBrandUsages(values.id));
    }
    const row = {
      ...values,
      vehicleType: await loadVehicleType(tx, values),
      updatedAt: context.clock.now(),
    };
    await upsertRows(tx, models, [row]);
    await replacePhotosAndColours(tx, values.id, values);
  },
  listUsages: id => [
    ...listBrandUsages(id),
    {name: 'reviews', table: reviews, condition: eq(reviews.modelId, id)},
    {
      name: 'articles',
      table: articles,
      condition: arrayContains(articles.modelIds, [id]),
    },
  ],
  uniqueIndex: {
    name: 'models_name_unique',
    fieldName: 'name',
    message: 'This brand already has a model with this name',
  },
});

/** The rows that rely on the model's brand: a booking's dealer sells that brand. */
function listBrandUsages(id: string): Usage[] {
  return [
    {name: 'listings', table: listings, condition: eq(listings.modelId, id)},
    {
      name: 'bookings',
      table: bookings,
      condition: sql`${bookings.variantId} IN (
        SELECT ${variants.id} FROM ${variants} WHERE ${variants.modelId} = ${id})`,
    },
  ];
}

function assertValidPriceRange({
  expectedPriceMin: minimum,
  expectedPriceMax: maximum,
}: ModelInput): void {
  if ((minimum === null) !== (maximum === null)) {
    throw createFieldError(
      minimum === null ? 'expectedPriceMin' : 'expectedPriceMax',
      'REQUIRED',
      'The expected range needs both its minimum and its maximum',
    );
  }
  if (minimum !== null && maximum !== null && minimum > maximum) {
    throw createFieldError(
      'expectedPriceMax',
      'TOO_SMALL',
      `Must be at least the expected minimum, ${minimum}`,
    );
  }
}

function assertColoursUsePhotos(
  modelColours: ModelInput['colours'],
  photoUrls: string[],
): void {
  for (const {name, photoUrl} of modelColours) {
    if (photoUrl && !photoUrls.includes(photoUrl)) {
      throw createFieldError(
        'colours',
        'INVALID',
        `The photo of ${name} must be one of the model's photos`,
      );
    }
  }
}

/** Returns the brand's vehicle type, which `bodyType` must belong to. */
async function loadVehicleType(
  tx: Transaction,
  {brandId, bodyType}: ModelInput,
): Promise<keyof typeof BODY_TYPES> {
  const [brand] = await tx.select().from(brands).where(eq(brands.id, brandId));
  if (!brand) {
    throw createFieldError('brandId', 'NOT_FOUND', 'No brand has this id');
  }
  const {name, vehicleType} = brand;
  if (!BODY_TYPES[vehicleType].includes(bodyType)) {
    throw createFieldError(
      'bodyType',
      'INVALID',
      `${name} is a ${vehicleType} brand; expected ${BODY_TYPES[vehicleType].join(', ')}`,
    );
  }
  return vehicleType;
}

async function replacePhotosAndColours(
  tx: Transaction,
  modelId: string,
  input: ModelInput,
): Promise<void> {
  await tx.delete(photos).where(eq(photos.modelId, modelId));
  await tx.delete(colours).where(eq(colours.modelId, modelId));
  for (const [order, photo] of input.photos.entries()) {
    await tx.insert(photos).values({...photo, modelId, order});
  }
  for (const [order, colour] of input.colours.entries()) {
    await tx.insert(colours).values({...colour, modelId, order});
  }
}
