import {ApiError} from '../http/ApiError.js';

export function assertVersion(version: number, expectedVersion: number): void {
  if (version !== expectedVersion) {
    throw new ApiError(
      'VERSION_CONFLICT',
      `expectedVersion is ${expectedVersion}, but the record is at version ${version}`,
    );
  }
}
