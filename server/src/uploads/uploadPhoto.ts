import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {z} from 'zod';
import {DAY_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {runTransaction} from '../db/database.js';
import {uploads} from '../db/schema/uploads.js';
import {defineRoute} from '../http/defineRoute.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {encodePhoto} from '../media/encodePhoto.js';
import {writePhoto} from '../media/photoStorage.js';
import {createFileParser} from './createFileParser.js';
import {deleteUnusedPhotosJob} from './deleteUnusedPhotosJob.js';
import {computePerceptualHash} from './perceptualHash.js';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_EDGE_PIXELS = 1_600;
const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

const dailyUploadLimit = defineRateLimit({
  name: 'daily-uploads',
  maxCount: 300,
  windowMs: DAY_MS,
});

export const uploadedPhotoSchema = z
  .object({url: z.string(), width: z.int(), height: z.int()})
  .meta({id: 'UploadedPhoto'});

export const uploadPhoto = defineRoute({
  operationId: 'uploadPhoto',
  summary: 'Stores a listing photo of at most 10 MB and 50 megapixels',
  method: 'post',
  path: '/media',
  access: 'user',
  body: z.object({photo: z.string().meta({format: 'binary'})}),
  bodyParser: createFileParser('photo', MAX_FILE_BYTES),
  response: uploadedPhotoSchema,
  status: 201,
  async handler({context, user, body: {photo: temporaryPath}}) {
    try {
      await dailyUploadLimit.consume(context, user.id);
      return await storePhoto(context, user.id, temporaryPath);
    } finally {
      await rm(temporaryPath, {force: true});
    }
  },
});

async function storePhoto(
  context: AppContext,
  uploaderId: string,
  path: string,
): Promise<z.infer<typeof uploadedPhotoSchema>> {
  const photo = await encodePhoto(path, MAX_EDGE_PIXELS);
  const perceptualHash = await computePerceptualHash(photo.fullSize);
  const url = `/media/listings/${randomUUID()}.jpg`;
  const uploadedPhoto = {url, width: photo.width, height: photo.height};
  // The clean-up job is committed first, so that a failed write leaves no files.
  await runTransaction(context.db, async tx => {
    await tx.insert(uploads).values({
      ...uploadedPhoto,
      uploaderId,
      perceptualHash,
      createdAt: context.clock.now(),
    });
    await enqueueJob(
      context,
      tx,
      deleteUnusedPhotosJob,
      {urls: [url]},
      UNUSED_PHOTO_LIFETIME_MS,
    );
  });
  await writePhoto(context.mediaStore, url, photo);
  return uploadedPhoto;
}
