import {and, eq, inArray} from 'drizzle-orm';
import type {Transaction} from '../db/database.js';
import {uploads} from '../db/schema/uploads.js';
import {createFieldError} from '../http/ApiError.js';

/** Keeps the clean-up job away from `urls`; throws a 422 unless `uploaderId` owns each. */
export async function lockOwnUploads(
  tx: Transaction,
  uploaderId: string,
  urls: string[],
): Promise<void> {
  const rows = await tx
    .select({url: uploads.url})
    .from(uploads)
    .where(and(inArray(uploads.url, urls), eq(uploads.uploaderId, uploaderId)))
    .orderBy(uploads.url)
    .for('share');
  const missingUrl = urls.find(url => !rows.some(row => row.url === url));
  if (missingUrl) {
    throw createFieldError(
      'photoUrls',
      'NOT_FOUND',
      `${missingUrl} is not a current upload of this user`,
    );
  }
}
