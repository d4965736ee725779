import {and, eq, inArray, notExists, sql} from 'drizzle-orm';
import {runTransaction, type Transaction} from '../db/database.js';
import {listings} from '../db/schema/listings.js';
import {uploads} from '../db/schema/uploads.js';
import {defineJob} from '../jobs/defineJob.js';
import {deletePhoto} from '../media/photoStorage.js';

/** Deletes those of `urls` that no listing uses when the job runs. */
export const deleteUnusedPhotosJob = defineJob<{urls: string[]}>({
  name: 'delete-unused-photos',
  async handler({db, mediaStore}, {urls}) {
    const usedUrls = await runTransaction(db, tx => deleteUnusedRows(tx, urls));
    // Files are deleted last, so that no listing can name a photo without files.
    const unusedUrls = urls.filter(url => !usedUrls.includes(url));
    await Promise.all(unusedUrls.map(url => deletePhoto(mediaStore, url)));
  },
});

/** Returns the URLs whose rows remain. */
async function deleteUnusedRows(
  tx: Transaction,
  urls: string[],
): Promise<string[]> {
  const isCandidate = inArray(uploads.url, urls);
  // Waits for any listing write that is attaching one of these photos.
  await tx
    .select({url: uploads.url})
    .from(uploads)
    .where(isCandidate)
    .orderBy(uploads.url)
    .for('update');
  const referencingListings = tx
    .select({id: listings.id})
    .from(listings)
    .where(
      and(
        eq(listings.sellerId, uploads.uploaderId),
        sql`${uploads.url} = ANY(${listings.photoUrls})`,
      ),
    );
  await tx
    .delete(uploads)
    .where(and(isCandidate, notExists(referencingListings)));
  const remainingRows = await tx
    .select({url: uploads.url})
    .from(uploads)
    .where(isCandidate);
  return remainingRows.map(row => row.url);
}
