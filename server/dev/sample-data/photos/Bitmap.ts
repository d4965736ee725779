import sharp, {type Raw, type Sharp} from 'sharp';

/** Uncompressed pixels, which pass between steps without encoding. */
export interface Bitmap extends Raw {
  pixels: Buffer;
}

export function openBitmap({pixels, width, height, channels}: Bitmap): Sharp {
  return sharp(pixels, {raw: {width, height, channels}});
}

export async function renderBitmap(image: Sharp): Promise<Bitmap> {
  const {data, info} = await image.raw().toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  return {pixels: data, width, height, channels};
}
