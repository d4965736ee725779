import {
  encodePhoto,
  type EncodedPhoto,
} from '../../../src/media/encodePhoto.js';
import {composeImage} from './composeImage.js';

export interface PhotoRecipe {
  imageKey: string;
  width: number;
  height: number;
}

export async function renderPhoto(recipe: PhotoRecipe): Promise<EncodedPhoto> {
  const image = await composeImage(recipe.imageKey);
  const input = await image
    .resize(recipe.width, recipe.height)
    .tiff({compression: 'none'})
    .toBuffer();
  return encodePhoto(input, recipe.width);
}
