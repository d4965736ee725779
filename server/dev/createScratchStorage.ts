import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {
  createDatabaseIfAbsent,
  createScratchDatabaseUrl,
  dropDatabase,
} from './databaseAdmin.js';

export interface ScratchStorage {
  databaseUrl: string;
  mediaStoreUrl: string;
  remove(): Promise<void>;
}

/** A temporary database, on the server of `serverUrl`, and a temporary media directory. */
export async function createScratchStorage(
  serverUrl: string,
  templateUrl?: string,
): Promise<ScratchStorage> {
  const databaseUrl = createScratchDatabaseUrl(serverUrl);
  await createDatabaseIfAbsent(databaseUrl, templateUrl);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'pahiya-media-'));
  return {
    databaseUrl,
    mediaStoreUrl: pathToFileURL(mediaDirectory).href,
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, {recursive: true, force: true});
    },
  };
}
