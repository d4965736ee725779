import {and, arrayOverlaps, inArray, ne} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {QueryExecutor} from '../db/database.js';
import {uploads} from '../db/schema/uploads.js';
import {areHashesSimilar} from './perceptualHash.js';

const MAX_CANDIDATE_COUNT = 20_000;

interface ReusedPhoto {
  url: string;
  otherSellerPhotoUrl: string;
}

/** Those of `urls` that look the same as a photo that another user uploaded. */
export async function findReusedPhotos(
  executor: QueryExecutor,
  urls: string[],
): Promise<ReusedPhoto[]> {
  const otherUploads = alias(uploads, 'other_uploads');
  const candidates = await executor
    .select({
      url: uploads.url,
      hash: uploads.perceptualHash,
      otherUrl: otherUploads.url,
      otherHash: otherUploads.perceptualHash,
    })
    .from(uploads)
    .innerJoin(
      otherUploads,
      and(
        arrayOverlaps(otherUploads.perceptualHash, uploads.perceptualHash),
        ne(otherUploads.uploaderId, uploads.uploaderId),
      ),
    )
    .where(inArray(uploads.url, urls))
    .limit(MAX_CANDIDATE_COUNT);
  return urls.flatMap(url => {
    const match = candidates.find(
      row => row.url === url && areHashesSimilar(row.hash, row.otherHash),
    );
    return match ? [{url, otherSellerPhotoUrl: match.otherUrl}] : [];
  });
}
