import {randomUUID} from 'node:crypto';
import {readFile, rm} from 'node:fs/promises';
import {z} from 'zod';
import {createFieldError} from '../../http/ApiError.js';
import {defineRoute} from '../../http/defineRoute.js';
import {getStoreKey} from '../../media/mediaUrls.js';
import {writeMediaFiles} from '../../media/writeMediaFiles.js';
import {createFileParser} from '../../uploads/createFileParser.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** PDF readers look for the end-of-file marker in this many final bytes. */
const TRAILER_BYTES = 1024;

export const uploadBrochure = defineRoute({
  operationId: 'uploadBrochure',
  summary: 'Stores a PDF brochure of at most 20 MB',
  method: 'post',
  path: '/staff/brochures',
  access: 'editor',
  body: z.object({brochure: z.string().meta({format: 'binary'})}),
  bodyParser: createFileParser('brochure', MAX_FILE_BYTES),
  response: z.object({url: z.string()}).meta({id: 'UploadedBrochure'}),
  status: 201,
  async handler({context, body: {brochure: temporaryPath}}) {
    const content = await readFile(temporaryPath).finally(() =>
      rm(temporaryPath, {force: true}),
    );
    if (!isCompletePdf(content)) {
      throw createFieldError('brochure', 'INVALID', 'Must be a complete PDF');
    }
    const url = `/media/brochures/${randomUUID()}.pdf`;
    await writeMediaFiles(context.mediaStore, [
      {key: getStoreKey(url), content},
    ]);
    return {url};
  },
});

function isCompletePdf(content: Buffer): boolean {
  return (
    content.indexOf('%PDF-') === 0 && content.includes('%%EOF', -TRAILER_BYTES)
  );
}
