import {ApiError} from '../http/ApiError.js';

/** The rejection handler for every `MediaStore` call made during a request. */
export function reportStoreFailure(cause: unknown): never {
  throw new ApiError('SERVICE_UNAVAILABLE', 'The media store is unavailable', {
    cause,
  });
}
