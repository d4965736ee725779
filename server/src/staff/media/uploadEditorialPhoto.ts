import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute.js';
import {encodePhoto} from '../../media/encodePhoto.js';
import {writePhoto} from '../../media/photoStorage.js';
import {createFileParser} from '../../uploads/createFileParser.js';
import {uploadedPhotoSchema} from '../../uploads/uploadPhoto.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const MAX_EDGE_PIXELS = 2_560;

/** Editorial files are never deleted: rows share them, and clients cache their URLs. */
export const uploadEditorialPhoto = defineRoute({
  operationId: 'uploadEditorialPhoto',
  summary: 'Stores a catalogue or article photo of at most 20 MB',
  method: 'post',
  path: '/staff/media',
  access: 'editor',
  body: z.object({photo: z.string().meta({format: 'binary'})}),
  bodyParser: createFileParser('photo', MAX_FILE_BYTES),
  response: uploadedPhotoSchema,
  status: 201,
  async handler({context, body: {photo: temporaryPath}}) {
    const photo = await encodePhoto(temporaryPath, MAX_EDGE_PIXELS).finally(
      () => rm(temporaryPath, {force: true}),
    );
    const url = `/media/editorial/${randomUUID()}.jpg`;
    await writePhoto(context.mediaStore, url, photo);
    return {url, width: photo.width, height: photo.height};
  },
});
