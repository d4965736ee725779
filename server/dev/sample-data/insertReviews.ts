import {z} from 'zod';
import {addDays} from '../../src/calendar.js';
import {vehicleType} from '../../src/db/schema/enums.js';
import {reviews} from '../../src/db/schema/reviews.js';
import type {SampleModel} from './catalogue/readSampleModels.js';
import {createRandom, getCyclicItem, type Random} from './createRandom.js';
import {createSampleId} from './createSampleId.js';
import {readJsonFile} from './dataFiles.js';
import type {SampleUsers} from './insertUsers.js';
import type {SampleContext} from './SampleContext.js';

const VIEWERS_PER_REVIEW = 7;

/** Models with fewer viewers stay unreviewed, to show the empty state. */
const MIN_VIEWER_COUNT = 20;

/** Owners achieve about this share of the certified mileage or range. */
const REAL_ECONOMY_RATIO = 0.8;

const templateSchema = z.object({
  stars: z.int(),
  vehicleType: z.enum(vehicleType.enumValues).optional(),
  isElectric: z.boolean().optional(),
  /** May contain {model}, {pro}, {con} and {economy}. */
  text: z.string(),
});

type ReviewTemplate = z.infer<typeof templateSchema>;

export async function insertReviews(
  {tx, now, models}: SampleContext,
  {fictionalUsers}: SampleUsers,
): Promise<void> {
  const templates = readJsonFile('reviews.json', z.array(templateSchema));
  const rows = models
    .filter(model => model.status === 'launched')
    .filter(model => model.viewerCount >= MIN_VIEWER_COUNT)
    .flatMap(model => {
      const random = createRandom(`${model.slug}/reviews`);
      const authors = random.shuffleItems(fictionalUsers);
      return random
        .shuffleItems(templates.filter(each => isApplicable(each, model)))
        .slice(0, Math.ceil(model.viewerCount / VIEWERS_PER_REVIEW))
        .map((template, index) => ({
          id: createSampleId(`${model.slug}/review/${index}`),
          modelId: model.id,
          userId: getCyclicItem(authors, index).id,
          stars: template.stars,
          text: fillTemplate(template.text, model, random),
          createdAt: addDays(now, -random.nextFloat(1, 240)),
        }));
    });
  await tx.insert(reviews).values(rows);
}

function isApplicable(template: ReviewTemplate, model: SampleModel): boolean {
  const {vehicleType} = model.brand;
  const isElectric = model.variants.some(({fuel}) => fuel === 'electric');
  return (
    (template.vehicleType ?? vehicleType) === vehicleType &&
    (template.isElectric ?? isElectric) === isElectric
  );
}

function fillTemplate(
  text: string,
  model: SampleModel,
  random: Random,
): string {
  const {mileageKmpl, rangeKm} = getCyclicItem(model.variants, 0);
  const economy = (mileageKmpl ?? rangeKm ?? 0) * REAL_ECONOMY_RATIO;
  return text
    .replace('{model}', model.name)
    .replace('{pro}', lowerCaseFirstWord(random.pickItem(model.pros)))
    .replace('{con}', lowerCaseFirstWord(random.pickItem(model.cons)))
    .replace('{economy}', String(Math.round(economy)));
}

/** Leaves an abbreviation such as CNG as it is. */
function lowerCaseFirstWord(text: string): string {
  return text.replace(/^[A-Z](?![A-Z])/, letter => letter.toLowerCase());
}
