import {fileURLToPath} from 'node:url';
import {LRUCache} from 'lru-cache';
import sharp, {type Region} from 'sharp';
import {openBitmap, renderBitmap, type Bitmap} from './Bitmap.js';

const CROP_REGIONS: Record<string, Region> = {
  front: {left: 560, top: 200, width: 1040, height: 650},
  rear: {left: 0, top: 200, width: 1040, height: 650},
};

/** A decoded layer takes about 6 MB, so the cache is small and empties after the load. */
const decodedLayers = new LRUCache<string, Bitmap>({
  max: 24,
  ttl: 10_000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  ignoreFetchAbort: true,
  fetchMethod: name =>
    renderBitmap(
      sharp(fileURLToPath(new URL(`artwork/${name}.webp`, import.meta.url))),
    ),
});

/**
 * `imageKey` is `dashboard`, or `<body>-<paint>/<backdrop>` with an optional
 * `/mirrored`, `/front` or `/rear`: `suv-red/coast/mirrored`.
 */
export async function composeImage(imageKey: string): Promise<Bitmap> {
  const [vehicle, backdrop, view] = imageKey.split('/');
  if (!backdrop) {
    return decodedLayers.forceFetch(`backdrops/${imageKey}`);
  }
  const bitmap = blendLayers(
    await decodedLayers.forceFetch(`vehicles/${vehicle}`),
    await decodedLayers.forceFetch(`backdrops/${backdrop}`),
  );
  if (!view) {
    return bitmap;
  }
  const image = openBitmap(bitmap);
  const cropRegion = CROP_REGIONS[view];
  return renderBitmap(cropRegion ? image.extract(cropRegion) : image.flop());
}

/**
 * Draws the RGBA `vehicle` over the RGB `backdrop`. Skipping transparent pixels
 * makes this several times faster than sharp's `composite`.
 */
function blendLayers(vehicle: Bitmap, backdrop: Bitmap): Bitmap {
  const rgba = vehicle.pixels;
  const rgb = Buffer.from(backdrop.pixels);
  const pixelCount = vehicle.width * vehicle.height;
  for (let pixel = 0; pixel < pixelCount; pixel++) {
    const alpha = rgba[pixel * 4 + 3];
    if (!alpha) {
      continue;
    }
    for (let channel = 0; channel < 3; channel++) {
      const foreground = rgba[pixel * 4 + channel] ?? 0;
      const background = rgb[pixel * 3 + channel] ?? 0;
      rgb[pixel * 3 + channel] =
        (foreground * alpha + background * (256 - alpha)) >> 8;
    }
  }
  return {...backdrop, pixels: rgb};
}
