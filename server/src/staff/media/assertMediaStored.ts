import type {AppContext} from '../../context.js';
import {createFieldError} from '../../http/ApiError.js';
import {getStoreKey} from '../../media/mediaUrls.js';
import {reportStoreFailure} from '../../media/reportStoreFailure.js';

/** Throws a 422 on `fieldName` unless each URL that is set names a stored file. */
export async function assertMediaStored(
  {mediaStore}: AppContext,
  fieldName: string,
  urls: Array<string | null>,
): Promise<void> {
  for (const url of urls.filter(url => url !== null)) {
    const file = await mediaStore
      .readFile(getStoreKey(url))
      .catch(reportStoreFailure);
    if (!file) {
      throw createFieldError(fieldName, 'NOT_FOUND', `${url} is not an upload`);
    }
    file.body.destroy();
  }
}
