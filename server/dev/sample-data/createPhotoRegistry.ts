import pLimit from 'p-limit';
import type {EncodedPhoto} from '../../src/media/encodePhoto.js';
import type {MediaStore} from '../../src/media/MediaStore.js';
import {writePhoto} from '../../src/media/photoStorage.js';
import {createDiskCache} from './createDiskCache.js';
import {createSampleId} from './createSampleId.js';
import {renderPhoto, type PhotoRecipe} from './photos/renderPhoto.js';

const EDITORIAL_WIDTH = 1600;
const LISTING_WIDTH = 960;
const ASPECT_RATIO = 16 / 10;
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
    return {url, width: recipe.width, height: recipe.width / ASPECT_RATIO};
  }

  return {
    addEditorialPhoto: imageKey =>
      addPhoto(getEditorialPhotoUrl(imageKey), {
        imageKey,
        width: EDITORIAL_WIDTH,
      }),
    addListingPhoto: (imageKey, listingId) =>
      addPhoto(`/media/listings/${createSampleId(listingId + imageKey)}.jpg`, {
        imageKey,
        width: LISTING_WIDTH,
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

export function getEditorialPhotoUrl(imageKey: string): string {
  return `/media/editorial/${createSampleId(imageKey)}.jpg`;
}
