import {fileURLToPath} from 'node:url';
import {LRUCache} from 'lru-cache';
import sharp, {type Region, type Sharp} from 'sharp';

const ARTWORK_SIZE = {width: 1600, height: 1000};
const RAW_FORMAT = {...ARTWORK_SIZE, channels: 4} as const;

const CROP_REGIONS: Record<string, Region> = {
  front: {left: 560, top: 200, width: 1040, height: 650},
  rear: {left: 0, top: 200, width: 1040, height: 650},
};

/** Decoding costs more than composing, and a decoded layer takes 6.4 MB. */
const decodedLayers = new LRUCache<string, Buffer>({
  max: 16,
  ttl: 5_000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  ignoreFetchAbort: true,
  fetchMethod: name =>
    sharp(fileURLToPath(new URL(`artwork/${name}.webp`, import.meta.url)))
      .ensureAlpha()
      .raw()
      .toBuffer(),
});

/**
 * `imageKey` is `dashboard`, or `<body>-<paint>/<backdrop>` with an optional
 * `/mirrored`, `/front` or `/rear`: `suv-red/coast/mirrored`.
 */
export async function composeImage(imageKey: string): Promise<Sharp> {
  const [vehicle, backdrop, view = ''] = imageKey.split('/');
  const pixels = backdrop
    ? await overlayVehicle(`vehicles/${vehicle}`, `backdrops/${backdrop}`)
    : await decodedLayers.forceFetch(`backdrops/${imageKey}`);
  const image = sharp(pixels, {raw: RAW_FORMAT})
    .removeAlpha()
    .flop(view === 'mirrored');
  const cropRegion = CROP_REGIONS[view];
  return cropRegion ? image.extract(cropRegion) : image;
}

async function overlayVehicle(
  vehicleLayer: string,
  backdropLayer: string,
): Promise<Buffer> {
  const [vehicle, backdrop] = await Promise.all([
    decodedLayers.forceFetch(vehicleLayer),
    decodedLayers.forceFetch(backdropLayer),
  ]);
  return sharp(backdrop, {raw: RAW_FORMAT})
    .composite([{input: vehicle, raw: RAW_FORMAT}])
    .raw()
    .toBuffer();
}
