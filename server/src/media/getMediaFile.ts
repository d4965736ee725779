import {extname} from 'node:path';
import {finished} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {z} from 'zod';
import {assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';
import {createIntegerParameter} from '../http/fieldSchemas.js';
import {getStoreKey, MEDIA_COLLECTIONS, PHOTO_WIDTHS} from './mediaUrls.js';
import {reportStoreFailure} from './reportStoreFailure.js';

const EDITORIAL_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** `private` keeps a deleted photo out of shared caches. */
const LISTING_CACHE_CONTROL = 'private, max-age=86400';

export const getMediaFile = defineRoute({
  operationId: 'getMediaFile',
  summary:
    'A photo or brochure; `width` picks the smallest stored size that covers it',
  method: 'get',
  path: '/media/{collection}/{fileName}',
  access: 'public',
  params: z.object({
    collection: z.enum(MEDIA_COLLECTIONS),
    fileName: z.string().regex(/^[0-9a-f-]{36}\.(jpg|pdf)$/),
  }),
  query: z.object({width: createIntegerParameter(1, 10_000).optional()}),
  responseContentType: '*/*',
  async handler({context, params, query, request, response}) {
    const url = `/media/${params.collection}/${params.fileName}`;
    const storedWidth = PHOTO_WIDTHS.find(
      width => width >= (query.width ?? Infinity),
    );
    const key = getStoreKey(url, storedWidth);
    const file = await context.mediaStore
      .readFile(key)
      .catch(reportStoreFailure);
    assertFound(file, url);

    response.type(extname(key)).set({
      'Content-Length': file.sizeBytes,
      'Cache-Control':
        params.collection === 'listings'
          ? LISTING_CACHE_CONTROL
          : EDITORIAL_CACHE_CONTROL,
    });
    // A response that is queued behind another never hears that its client has left.
    finished(request, () => file.body.destroy());
    // Phones routinely abandon a download when its row scrolls out of view.
    await pipeline(file.body, response).catch((error: unknown) =>
      context.logger.debug({error}, 'Media download ended early'),
    );
  },
});
