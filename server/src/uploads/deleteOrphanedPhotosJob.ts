import {eq, isNull} from 'drizzle-orm';
import {uploads} from '../db/schema/uploads.js';
import {defineJob} from '../jobs/defineJob.js';
import {deletePhoto} from '../media/photoStorage.js';

/** Enqueued with an account's deletion, which leaves its uploads without an uploader. */
export const deleteOrphanedPhotosJob = defineJob({
  name: 'delete-orphaned-photos',
  async handler({db, mediaStore}) {
    const orphans = await db
      .select({url: uploads.url})
      .from(uploads)
      .where(isNull(uploads.uploaderId));
    for (const {url} of orphans) {
      await deletePhoto(mediaStore, url);
      await db.delete(uploads).where(eq(uploads.url, url));
    }
  },
});
