import {buffer} from 'node:stream/consumers';
import type {MediaStore} from '../../src/media/MediaStore.js';
import {getStoreKey} from '../../src/media/mediaUrls.js';
import {renderBrochure} from './brochures/renderBrochure.js';
import {getCoverPaint, getSceneImageKey} from './catalogue/modelImages.js';
import type {SampleModel} from './catalogue/readSampleModels.js';
import {createDiskCache} from './createDiskCache.js';
import {getEditorialPhotoUrl} from './createPhotoRegistry.js';
import {createSampleId} from './createSampleId.js';

/** Each cover is a gallery photo, so the photos must already be in `mediaStore`. */
export async function writeBrochures(
  mediaStore: MediaStore,
  models: SampleModel[],
): Promise<void> {
  const cache = createDiskCache<Buffer>(new URL('brochures/', import.meta.url));
  for (const model of models.filter(({status}) => status === 'launched')) {
    const content = await cache.getOrCreate(JSON.stringify(model), async () =>
      renderBrochure(model, await readCover(mediaStore, model)),
    );
    await mediaStore.writeFile(getStoreKey(getBrochureUrl(model)), content);
  }
}

export function getBrochureUrl(model: SampleModel): string {
  return `/media/brochures/${createSampleId(`${model.slug}/brochure`)}.pdf`;
}

async function readCover(
  mediaStore: MediaStore,
  model: SampleModel,
): Promise<Buffer> {
  const url = getEditorialPhotoUrl(
    getSceneImageKey(model, getCoverPaint(model)),
  );
  const file = await mediaStore.readFile(getStoreKey(url));
  if (!file) {
    throw new Error(`The brochure cover ${url} of ${model.slug} is not stored`);
  }
  return buffer(file.body);
}
