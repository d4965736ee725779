import {v4 as createUuid} from 'uuid';
import type {DeviceServices} from '../../../device/DeviceServices';
import type {PhotoResizer} from '../../../device/PhotoResizer';
import type {ListingPhoto} from '../../../domain/listingForm/ListingFormValues';

const MAX_EDGE_PIXELS = 1600;
const TARGET_SIZE_BYTES = 500 * 1024;
const INITIAL_QUALITY = 80;
const MIN_QUALITY = 35;
const QUALITY_STEP = 15;

/** Compresses a picked photo and copies it to `directory`, under the document directory. */
export async function storePhoto(
  {fileSystem, photoResizer}: DeviceServices,
  sourceUri: string,
  directory: string,
): Promise<ListingPhoto> {
  const compressedUri = await compressPhoto(photoResizer, sourceUri);
  const id = createUuid();
  const path = `${directory}/${id}.jpg`;
  const {documentDirectory} = fileSystem;
  await fileSystem.createDirectory(`${documentDirectory}/${directory}`);
  await fileSystem.copyFile(compressedUri, `${documentDirectory}/${path}`);
  return {id, path, url: null};
}

/** Lowers `quality` until the file fits the target size or reaches `MIN_QUALITY`. */
async function compressPhoto(
  photoResizer: PhotoResizer,
  sourceUri: string,
  quality = INITIAL_QUALITY,
): Promise<string> {
  const {uri, sizeBytes} = await photoResizer.resizePhoto(sourceUri, {
    maxEdgePixels: MAX_EDGE_PIXELS,
    quality,
  });
  return sizeBytes <= TARGET_SIZE_BYTES || quality <= MIN_QUALITY
    ? uri
    : compressPhoto(photoResizer, sourceUri, quality - QUALITY_STEP);
}
