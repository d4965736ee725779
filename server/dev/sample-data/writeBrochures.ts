import pLimit from 'p-limit';
import type {MediaStore} from '../../src/media/MediaStore.js';
import {getStoreKey} from '../../src/media/mediaUrls.js';
import {renderBrochure} from './brochures/renderBrochure.js';
import {getCoverPaint, getSceneImageKey} from './catalogue/modelImages.js';
import type {SampleModel} from './catalogue/readSampleModels.js';
import {createDiskCache} from './createDiskCache.js';
import {createSampleId} from './createSampleId.js';
import {composeImage} from './photos/composeImage.js';

const COVER_WIDTH = 1200;
const CONCURRENCY = 2;

export async function writeBrochures(
  mediaStore: MediaStore,
  models: SampleModel[],
): Promise<void> {
  const cache = createDiskCache<Buffer>(new URL('brochures/', import.meta.url));
  const launchedModels = models.filter(({status}) => status === 'launched');
  await pLimit(CONCURRENCY).map(launchedModels, async model => {
    const content = await cache.getOrCreate(JSON.stringify(model), async () =>
      renderBrochure(model, await renderCover(model)),
    );
    await mediaStore.writeFile(getStoreKey(getBrochureUrl(model)), content);
  });
}

export function getBrochureUrl(model: SampleModel): string {
  return `/media/brochures/${createSampleId(`${model.slug}/brochure`)}.pdf`;
}

async function renderCover(model: SampleModel): Promise<Buffer> {
  const image = await composeImage(
    getSceneImageKey(model, getCoverPaint(model)),
  );
  return image.resize(COVER_WIDTH).jpeg({quality: 78}).toBuffer();
}
