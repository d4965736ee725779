import {addDays, getIndiaDate} from '../../../src/calendar.js';
import {
  brands,
  colours,
  models,
  modelViews,
  photos,
  variants,
} from '../../../src/db/schema/catalogue.js';
import {getBrochureUrl} from '../writeBrochures.js';
import type {SampleContext} from '../SampleContext.js';
import type {Paint} from './brandFileSchema.js';
import {getColourImageKey, getGalleryImageKeys} from './modelImages.js';
import type {SampleModel} from './readSampleModels.js';

const PHOTO_CREDIT = 'Pahiya illustration';

const PAINT_HEX_CODES: Record<Paint, string> = {
  white: '#F4F5F7',
  silver: '#B4BAC2',
  black: '#14161A',
  red: '#C3141E',
  blue: '#1650B0',
  orange: '#E8661A',
  green: '#17452F',
};

export async function insertCatalogue(sample: SampleContext): Promise<void> {
  const {tx, now, photoRegistry} = sample;
  const brandsById = new Map(sample.models.map(({brand}) => [brand.id, brand]));
  await tx.insert(brands).values([...brandsById.values()]);
  await tx
    .insert(models)
    .values(sample.models.map(model => buildModelRow(model, now)));
  await tx
    .insert(variants)
    .values(sample.models.flatMap(model => model.variants));
  await tx.insert(colours).values(
    sample.models.flatMap(model =>
      Object.entries(model.colours).map(([name, paint], order) => ({
        modelId: model.id,
        name,
        hex: PAINT_HEX_CODES[paint],
        photoUrl: photoRegistry.addEditorialPhoto(
          getColourImageKey(model, paint),
        ).url,
        order,
      })),
    ),
  );
  await tx.insert(photos).values(
    sample.models.flatMap(model =>
      getGalleryImageKeys(model).map((imageKey, order) => ({
        ...photoRegistry.addEditorialPhoto(imageKey),
        modelId: model.id,
        credit: PHOTO_CREDIT,
        order,
      })),
    ),
  );
  // A job recounts `viewerCount` from these rows.
  await tx.insert(modelViews).values(
    sample.models.flatMap(model =>
      Array.from({length: model.viewerCount}, (_, index) => ({
        modelId: model.id,
        viewerHash: `sample-${index}`,
        lastViewedOn: getIndiaDate(now),
      })),
    ),
  );
}

function buildModelRow(
  model: SampleModel,
  now: Date,
): typeof models.$inferInsert {
  const prices = model.variants.map(variant => variant.exShowroomPrice);
  return {
    id: model.id,
    brandId: model.brand.id,
    name: model.name,
    vehicleType: model.brand.vehicleType,
    bodyType: model.bodyType,
    status: model.status,
    editorRating: model.editorRating,
    editorVerdict: model.verdict,
    pros: model.pros,
    cons: model.cons,
    brochureUrl: model.status === 'launched' ? getBrochureUrl(model) : null,
    viewerCount: model.viewerCount,
    updatedAt: now,
    ...(model.launchInDays !== undefined && {
      expectedLaunch: getIndiaDate(addDays(now, model.launchInDays)),
      expectedPriceMin: Math.min(...prices),
      expectedPriceMax: Math.max(...prices),
    }),
  };
}
