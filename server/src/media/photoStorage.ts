import type {EncodedPhoto} from './encodePhoto.js';
import type {MediaStore} from './MediaStore.js';
import {getStoreKey, PHOTO_WIDTHS} from './mediaUrls.js';
import {reportStoreFailure} from './reportStoreFailure.js';
import {writeMediaFiles} from './writeMediaFiles.js';

/** Writes every size of the photo that `url` (`/media/<collection>/<id>.jpg`) names. */
export function writePhoto(
  mediaStore: MediaStore,
  url: string,
  photo: EncodedPhoto,
): Promise<void> {
  return writeMediaFiles(mediaStore, [
    {key: getStoreKey(url), content: photo.fullSize},
    ...photo.smallerSizes.map(({width, content}) => ({
      key: getStoreKey(url, width),
      content,
    })),
  ]);
}

export async function deletePhoto(
  mediaStore: MediaStore,
  url: string,
): Promise<void> {
  await Promise.all(
    [undefined, ...PHOTO_WIDTHS].map(width =>
      mediaStore.deleteFile(getStoreKey(url, width)),
    ),
  ).catch(reportStoreFailure);
}
