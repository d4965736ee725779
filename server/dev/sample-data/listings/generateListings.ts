import {z} from 'zod';
import {getIndiaYear} from '../../../src/calendar.js';
import {getSceneImageKey} from '../catalogue/modelImages.js';
import type {SampleModel} from '../catalogue/readSampleModels.js';
import {createRandom, getCyclicItem, type Random} from '../createRandom.js';
import {createSampleId} from '../createSampleId.js';
import {readJsonFile} from '../dataFiles.js';
import {getUserCity, type SampleUser} from '../insertUsers.js';
import type {SampleContext} from '../SampleContext.js';
import type {ListingDraft} from './ListingDraft.js';

const POPULAR_MODEL_COUNT = 10;
const POPULAR_LISTING_COUNT = 19;
const POPULAR_PAINT_COUNT = 3;

/** Any other model has two listings from this many viewers, and one below it. */
const TWO_LISTINGS_VIEWER_COUNT = 25;

const MAX_AGE_YEARS = 7;
const PENDING_INTERVAL = 47;
const SOLD_INTERVAL = 23;

const MARKETS = {
  car: {annualKm: 11_000, annualRetention: 0.915, priceStep: 5_000},
  bike: {annualKm: 6_500, annualRetention: 0.895, priceStep: 1_000},
};

const sentencesSchema = z.array(z.string());
const sentences = readJsonFile(
  'listing-sentences.json',
  z.object({
    history: sentencesSchema,
    car: sentencesSchema,
    bike: sentencesSchema,
    closing: sentencesSchema,
  }),
);

/** Consecutive listings take consecutive sellers, so no model has one seller twice. */
export function generateListings(
  {models, now}: SampleContext,
  sellers: SampleUser[],
): ListingDraft[] {
  return models
    .filter(model => model.status !== 'upcoming')
    .flatMap((model, rank) => {
      const isPopular = rank < POPULAR_MODEL_COUNT;
      const listingCount = getListingCount(model, isPopular);
      return Array.from({length: listingCount}, () => ({model, isPopular}));
    })
    .map(({model, isPopular}, index) => {
      const random = createRandom(`listing/${index}`);
      const status = getStatus(index);
      const isPending = status === 'pending';
      const ageDays = random.nextFloat(0.2, isPending ? 1 : 45);
      return {
        ...generateVehicle(model, getIndiaYear(now), random),
        id: createSampleId(`listing/${index}`),
        sellerId: getCyclicItem(sellers, index).id,
        city: getUserCity(index % sellers.length),
        description: generateDescription(model, random),
        contactPreference: 'chatOnly',
        status,
        ageDays,
        views: isPending ? 0 : Math.round(ageDays * random.nextFloat(4, 14)),
        imageKeys: selectImageKeys(model, isPopular, random),
      };
    });
}

function getListingCount(model: SampleModel, isPopular: boolean): number {
  if (isPopular) {
    return POPULAR_LISTING_COUNT;
  }
  const isCommon =
    model.status === 'discontinued' ||
    model.viewerCount >= TWO_LISTINGS_VIEWER_COUNT;
  return isCommon ? 2 : 1;
}

function getStatus(index: number): ListingDraft['status'] {
  if (index % PENDING_INTERVAL === 0) {
    return 'pending';
  }
  return index % SOLD_INTERVAL === 0 ? 'sold' : 'live';
}

function generateVehicle(
  model: SampleModel,
  currentYear: number,
  random: Random,
): Pick<
  ListingDraft,
  'model' | 'variant' | 'year' | 'kmDriven' | 'owners' | 'price'
> {
  const market = MARKETS[model.brand.vehicleType];
  const variant = random.pickItem(model.variants);
  const lastYear = model.lastYear ?? currentYear - 1;
  const firstYear = Math.max(
    model.firstYear ?? 0,
    lastYear - MAX_AGE_YEARS + 1,
  );
  const year = random.nextInteger(firstYear, lastYear);
  const ageYears = currentYear - year;
  const usageRatio = random.nextFloat(0.55, 1.4);
  const owners = random.nextInteger(1, Math.min(Math.ceil(ageYears / 3), 3));
  const price =
    variant.exShowroomPrice *
    market.annualRetention ** ageYears *
    usageRatio ** -0.12 *
    0.95 ** (owners - 1) *
    random.nextFloat(0.9, 1.04);
  return {
    model,
    variant,
    year,
    owners,
    kmDriven: roundToStep(ageYears * market.annualKm * usageRatio, 100),
    price: roundToStep(price, market.priceStep),
  };
}

function generateDescription(model: SampleModel, random: Random): string {
  return [
    random.pickItem(sentences.history),
    ...random.shuffleItems(sentences[model.brand.vehicleType]).slice(0, 2),
    random.pickItem(sentences.closing),
  ].join(' ');
}

/** Only popular models vary their paint and views, since each new image slows the load. */
function selectImageKeys(
  model: SampleModel,
  isPopular: boolean,
  random: Random,
): string[] {
  const paint = random.pickItem(
    Object.values(model.colours).slice(0, isPopular ? POPULAR_PAINT_COUNT : 1),
  );
  const streetImageKey = `${model.artwork}-${paint}/street-day`;
  const detailImageKeys = [
    ...(isPopular ? [`${streetImageKey}/front`] : []),
    ...(model.brand.vehicleType === 'car' ? ['dashboard'] : []),
  ];
  return [
    ...random.shuffleItems([
      streetImageKey,
      `${getSceneImageKey(model, paint)}/mirrored`,
    ]),
    ...detailImageKeys.slice(0, random.nextInteger(1, 2)),
  ];
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
