import type {EncodedPhoto} from '../../../src/media/encodePhoto.js';
import {PHOTO_WIDTHS} from '../../../src/media/mediaUrls.js';
import {openBitmap, renderBitmap, type Bitmap} from './Bitmap.js';
import {composeImage} from './composeImage.js';

export interface PhotoRecipe {
  imageKey: string;
  width: number;
}

/**
 * Produces the same sizes as `encodePhoto`, but faster: the artwork needs no
 * validation, and each size is scaled from the next larger one.
 */
export async function renderPhoto(recipe: PhotoRecipe): Promise<EncodedPhoto> {
  let bitmap = await resizeBitmap(
    await composeImage(recipe.imageKey),
    recipe.width,
  );
  const {width, height} = bitmap;
  const fullSize = await openBitmap(bitmap)
    .jpeg({quality: 82, optimiseCoding: false})
    .toBuffer();
  const smallerSizes: EncodedPhoto['smallerSizes'] = [];
  for (const smallerWidth of PHOTO_WIDTHS.toReversed()) {
    bitmap = await resizeBitmap(bitmap, smallerWidth);
    const content = await openBitmap(bitmap)
      .webp({quality: 75, effort: 0})
      .toBuffer();
    smallerSizes.push({width: smallerWidth, content});
  }
  return {width, height, fullSize, smallerSizes};
}

async function resizeBitmap(bitmap: Bitmap, width: number): Promise<Bitmap> {
  return bitmap.width === width
    ? bitmap
    : renderBitmap(openBitmap(bitmap).resize({width, kernel: 'cubic'}));
}
