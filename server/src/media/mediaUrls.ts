import {z} from 'zod';

/** Widths stored as WebP beside each full-size JPEG. The first is the card size. */
export const PHOTO_WIDTHS = [480, 960] as const;

export const MEDIA_COLLECTIONS = [
  'editorial',
  'listings',
  'brochures',
] as const;

export type MediaCollection = (typeof MEDIA_COLLECTIONS)[number];
export type PhotoWidth = (typeof PHOTO_WIDTHS)[number];

export function createMediaUrlSchema(collection: MediaCollection) {
  const extension = collection === 'brochures' ? 'pdf' : 'jpg';
  return z
    .string()
    .regex(
      new RegExp(`^/media/${collection}/[0-9a-f-]{36}\\.${extension}$`),
      `Must be the URL of an upload under /media/${collection}/`,
    );
}

/** Maps a media URL to its key in the store; `width` selects a photo's smaller copy. */
export function getStoreKey(mediaUrl: string, width?: PhotoWidth): string {
  const key = mediaUrl.slice('/media/'.length);
  return width ? key.replace(/\.jpg$/, `-${width}.webp`) : key;
}
