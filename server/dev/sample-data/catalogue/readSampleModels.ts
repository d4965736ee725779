import type {variants} from '../../../src/db/schema/catalogue.js';
import {createSampleId} from '../createSampleId.js';
import {listDataFiles, readJsonFile} from '../dataFiles.js';
import {
  brandFileSchema,
  type BrandRecord,
  type ModelRecord,
  type VariantRecord,
} from './brandFileSchema.js';
import {buildSpecs} from './buildSpecs.js';

const TWO_WHEELER_SEAT_COUNT = 2;

export type SampleVariant = Omit<typeof variants.$inferSelect, 'version'>;

export interface SampleModel extends Omit<ModelRecord, 'variants'> {
  id: string;
  /** `<vehicle type>/<brand>/<model>`, such as `car/maruti-suzuki/wagon-r`. */
  slug: string;
  brand: {id: string; name: string; vehicleType: BrandRecord['vehicleType']};
  variants: SampleVariant[];
}

/** Reads data/brands/, and returns the models in descending order of popularity. */
export function readSampleModels(): SampleModel[] {
  return listDataFiles('brands')
    .map(path => readJsonFile(path, brandFileSchema))
    .flatMap(brand => brand.models.map(model => buildModel(brand, model)))
    .sort((first, second) => second.viewerCount - first.viewerCount);
}

export function findModelOrThrow(
  models: SampleModel[],
  slug: string,
): SampleModel {
  const model = models.find(candidate => candidate.slug === slug);
  if (!model) {
    throw new Error(`No sample model has the slug ${slug}`);
  }
  return model;
}

export function findVariantOrThrow(
  model: SampleModel,
  name: string,
): SampleVariant {
  const variant = model.variants.find(candidate => candidate.name === name);
  if (!variant) {
    throw new Error(`${model.slug} has no variant named ${name}`);
  }
  return variant;
}

export function getBrandId(vehicleType: string, brandName: string): string {
  return createSampleId(createSlug(vehicleType, brandName));
}

function buildModel(brand: BrandRecord, model: ModelRecord): SampleModel {
  const {name, vehicleType} = brand;
  const slug = createSlug(vehicleType, name, model.name);
  return {
    ...model,
    id: createSampleId(slug),
    slug,
    brand: {id: getBrandId(vehicleType, name), name, vehicleType},
    variants: model.variants.map(variant =>
      buildVariant(slug, brand, model, variant),
    ),
  };
}

function buildVariant(
  modelSlug: string,
  brand: BrandRecord,
  model: ModelRecord,
  variant: VariantRecord,
): SampleVariant {
  const powertrain = model.powertrains[variant.powertrain];
  if (!powertrain) {
    throw new Error(`${modelSlug} has no powertrain "${variant.powertrain}"`);
  }
  const isElectric = powertrain.fuel === 'electric';
  const isManual = !isElectric && powertrain.gearbox.includes('manual');
  return {
    id: createSampleId(`${modelSlug}/${variant.name}`),
    modelId: createSampleId(modelSlug),
    name: variant.name,
    fuel: powertrain.fuel,
    transmission: isManual ? 'manual' : 'automatic',
    exShowroomPrice: variant.price,
    engineCc: isElectric ? null : powertrain.engineCc,
    mileageKmpl: isElectric ? null : powertrain.mileageKmpl,
    motorKw: isElectric ? powertrain.motorKw : null,
    rangeKm: isElectric ? powertrain.rangeKm : null,
    lengthMm: model.dimensions.lengthMm,
    seatCount: model.dimensions.seatCount ?? TWO_WHEELER_SEAT_COUNT,
    specs: buildSpecs(brand, model, variant, powertrain),
  };
}

function createSlug(...names: string[]): string {
  return names.join('/').toLowerCase().replaceAll(' ', '-');
}
