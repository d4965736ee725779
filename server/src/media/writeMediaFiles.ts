import type {MediaStore} from './MediaStore.js';
import {reportStoreFailure} from './reportStoreFailure.js';

/** If any write fails, deletes all of `files`, as far as the store allows, and throws a 503. */
export async function writeMediaFiles(
  mediaStore: MediaStore,
  files: Array<{key: string; content: Buffer}>,
): Promise<void> {
  const results = await Promise.allSettled(
    files.map(({key, content}) => mediaStore.writeFile(key, content)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await Promise.allSettled(files.map(({key}) => mediaStore.deleteFile(key)));
    reportStoreFailure(failure.reason);
  }
}
