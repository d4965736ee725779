import {createRandom, getCyclicItem} from '../createRandom.js';
import type {Paint} from './brandFileSchema.js';
import type {SampleModel} from './readSampleModels.js';

const DAYLIGHT_BACKDROPS = ['coast', 'desert', 'hills-dawn'];

/** These paints are hard to see on a dark backdrop. */
const DARK_PAINTS: Paint[] = ['black', 'blue', 'green'];

export function getColourImageKey(model: SampleModel, paint: Paint): string {
  return `${model.artwork}-${paint}/studio-light`;
}

/** One backdrop for each body and paint, so that models which share them share the image. */
export function getSceneImageKey(model: SampleModel, paint: Paint): string {
  const vehicle = `${model.artwork}-${paint}`;
  return `${vehicle}/${createRandom(vehicle).pickItem(DAYLIGHT_BACKDROPS)}`;
}

export function getCoverPaint(model: SampleModel): Paint {
  return getCyclicItem(Object.values(model.colours), 0);
}

/** The cover, further views in the cover's paint, then each other colour. */
export function getGalleryImageKeys(model: SampleModel): string[] {
  const coverPaint = getCoverPaint(model);
  const studio = DARK_PAINTS.includes(coverPaint) ? 'showroom' : 'studio-dark';
  return [
    getColourImageKey(model, coverPaint),
    getSceneImageKey(model, coverPaint),
    `${model.artwork}-${coverPaint}/${studio}/mirrored`,
    ...(model.brand.vehicleType === 'car' ? ['dashboard'] : []),
    ...Object.values(model.colours)
      .slice(1)
      .map(paint => getColourImageKey(model, paint)),
  ];
}
