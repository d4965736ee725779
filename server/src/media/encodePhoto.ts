import pLimit from 'p-limit';
import sharp, {type Metadata, type Sharp} from 'sharp';
import {ApiError} from '../http/ApiError.js';
import {PHOTO_WIDTHS, type PhotoWidth} from './mediaUrls.js';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_CARD_BYTES = 25_000;
const WEBP_QUALITIES = [75, 55, 35, 15, 1];
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'tiff', 'gif'];

/** A decoded photo takes tens of megabytes, so only a few are decoded at once. */
const limitDecoding = pLimit(2);

sharp.cache(false);

export interface EncodedPhoto {
  width: number;
  height: number;
  fullSize: Buffer;
  smallerSizes: Array<{width: PhotoWidth; content: Buffer}>;
}

/** Applies the photo's rotation, drops all its metadata and encodes each stored size. */
export function encodePhoto(
  input: Buffer | string,
  maxEdgePixels: number,
): Promise<EncodedPhoto> {
  return limitDecoding(async () => {
    const openImage = await decodePhoto(input, maxEdgePixels);
    const {data, info} = await openImage()
      .jpeg({quality: 82})
      .toBuffer({resolveWithObject: true});
    const smallerSizes = await Promise.all(
      PHOTO_WIDTHS.map(async width => ({
        width,
        content: await encodeSmallerSize(openImage, width),
      })),
    );
    return {
      width: info.width,
      height: info.height,
      fullSize: data,
      smallerSizes,
    };
  });
}

/** The result starts a pipeline on shared pixels; `clone()` would copy them each time. */
async function decodePhoto(
  input: Buffer | string,
  maxEdgePixels: number,
): Promise<() => Sharp> {
  const {format, width, height} = await readMetadata(input).catch(rejectPhoto);
  if (!INPUT_FORMATS.includes(format)) {
    rejectPhoto();
  }
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `The photo is ${width} × ${height} pixels; the limit is 50 megapixels`,
    );
  }
  const {data, info} = await sharp(input, {autoOrient: true, failOn: 'error'})
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: '#FFFFFF'})
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(rejectPhoto);
  return () =>
    sharp(data, {
      raw: {width: info.width, height: info.height, channels: info.channels},
    });
}

async function readMetadata(input: Buffer | string): Promise<Metadata> {
  return sharp(input, {limitInputPixels: false}).metadata();
}

/** Lowers the quality of a detailed photo until it fits the byte budget of `width`. */
async function encodeSmallerSize(
  openImage: () => Sharp,
  width: PhotoWidth,
): Promise<Buffer> {
  const maxBytes = MAX_CARD_BYTES * (width / PHOTO_WIDTHS[0]) ** 2;
  let content: Buffer = Buffer.alloc(0);
  for (const quality of WEBP_QUALITIES) {
    content = await openImage()
      .resize(width, width, {fit: 'inside', withoutEnlargement: true})
      .webp({quality, effort: 2})
      .toBuffer();
    if (content.length < maxBytes) {
      break;
    }
  }
  return content;
}

function rejectPhoto(): never {
  throw new ApiError(
    'PHOTO_INVALID',
    'The file does not decode as a JPEG, PNG or WebP photo',
  );
}
