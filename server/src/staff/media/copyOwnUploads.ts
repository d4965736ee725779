import {buffer} from 'node:stream/consumers';
import {and, eq} from 'drizzle-orm';
import type {AppContext} from '../../context.js';
import {uploads} from '../../db/schema/uploads.js';
import {assertFound, createFieldError} from '../../http/ApiError.js';
import {getStoreKey, PHOTO_WIDTHS} from '../../media/mediaUrls.js';
import {reportStoreFailure} from '../../media/reportStoreFailure.js';

const LISTING_PHOTO_PATTERN = /media\/listings\/[0-9a-f-]{36}\.jpg/g;

/**
 * Copies each `POST /media` upload that `text` names to the editorial collection, and
 * returns `text` with the copies' URLs. The original is deleted once it is unused for
 * a day, or with the editor's account.
 */
export async function copyOwnUploads(
  context: AppContext,
  editorId: string,
  fieldName: string,
  text: string,
): Promise<string> {
  for (const path of new Set(text.match(LISTING_PHOTO_PATTERN))) {
    const url = `/${path}`;
    const uploadCount = await context.db.$count(
      uploads,
      and(eq(uploads.url, url), eq(uploads.uploaderId, editorId)),
    );
    if (uploadCount === 0) {
      throw createFieldError(
        fieldName,
        'NOT_FOUND',
        `${url} is not a current upload of this editor`,
      );
    }
    await copyPhoto(context, url, toEditorialUrl(url));
  }
  return text.replace(LISTING_PHOTO_PATTERN, toEditorialUrl);
}

function toEditorialUrl(url: string): string {
  return url.replace('/listings/', '/editorial/');
}

async function copyPhoto(
  {mediaStore}: AppContext,
  sourceUrl: string,
  targetUrl: string,
): Promise<void> {
  for (const width of [...PHOTO_WIDTHS, undefined]) {
    const file = await mediaStore
      .readFile(getStoreKey(sourceUrl, width))
      .catch(reportStoreFailure);
    assertFound(file, sourceUrl);
    await mediaStore
      .writeFile(getStoreKey(targetUrl, width), await buffer(file.body))
      .catch(reportStoreFailure);
  }
}
