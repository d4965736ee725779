import pLimit from 'p-limit';
import type {EncodedPhoto} from '../../src/media/encodePhoto.js';
import type {MediaStore} from '../../src/media/MediaStore.js';
import {writePhoto} from '../../src/media/photoStorage.js';
import {createDiskCache} from './createDiskCache.js';
import {createSampleId} from './createSampleId.js';
import {renderPhoto, type PhotoRecipe} from './photos/renderPhoto.js';

const EDITORIAL_SIZE = {width: 1600, height: 1000};
const LISTING_SIZE = {width: 960, height: 600};
const CONCURRENCY = 4;

export interface SamplePhoto {
  url: string;
  width: number;
  height: number;
}

/** Assigns URLs at once and renders later, each distinct image only once. */
export interface PhotoRegistry {
  /** Every use of `imageKey` shares one URL. */
  addEditorialPhoto(imageKey: string): SamplePhoto;
  /** Each listing gets its own copy, since its files are deleted with it. */
  addListingPhoto(imageKey: string, listingId: string): SamplePhoto;
  writePhotos(
    mediaStore: MediaStore,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
}

export function createPhotoRegistry(): PhotoRegistry {
  const entries = new Map<string, {recipe: PhotoRecipe; urls: Set<string>}>();

  function addPhoto(url: string, recipe: PhotoRecipe): SamplePhoto {
    const key = JSON.stringify(recipe);
    const entry = entries.get(key) ?? {recipe, urls: new Set()};
    entry.urls.add(url);
    entries.set(key, entry);
    return {url, width: recipe.width, height: recipe.height};
  }

  return {
    addEditorialPhoto: imageKey =>
      addPhoto(`/media/editorial/${createSampleId(imageKey)}.jpg`, {
        imageKey,
        ...EDITORIAL_SIZE,
      }),
    addListingPhoto: (imageKey, listingId) =>
      addPhoto(`/media/listings/${createSampleId(listingId + imageKey)}.jpg`, {
        imageKey,
        ...LISTING_SIZE,
      }),
    async writePhotos(mediaStore, onProgress) {
      const cache = createDiskCache<EncodedPhoto>(
        new URL('photos/', import.meta.url),
      );
      // Sorting groups the images of one vehicle, which is then decoded once.
      const sortedEntries = [...entries].sort(([first], [second]) =>
        first.localeCompare(second),
      );
      let writtenCount = 0;
      await pLimit(CONCURRENCY).map(
        sortedEntries,
        async ([key, {recipe, urls}]) => {
          const photo = await cache.getOrCreate(key, () => renderPhoto(recipe));
          for (const url of urls) {
            await writePhoto(mediaStore, url, photo);
          }
          onProgress(++writtenCount / entries.size);
        },
      );
    },
  };
}
