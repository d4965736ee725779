import type {RequestHandler} from 'express';
import multer from 'multer';
import {ApiError} from '../http/ApiError.js';
import type {Route} from '../http/defineRoute.js';

/**
 * Streams one multipart file to a temporary file, and makes its path the value of
 * `body[fieldName]`. The route's handler must delete that file.
 */
export function createFileParser(
  fieldName: string,
  maxBytes: number,
): Route['bodyParser'] {
  const parseMultipart = multer({
    storage: multer.diskStorage({}),
    limits: {fileSize: maxBytes, files: 1, fields: 5, fieldSize: 1_000},
  }).single(fieldName);

  const parse: RequestHandler = (request, response, next) =>
    parseMultipart(request, response, (error: unknown) => {
      // Replaces the text fields, so that a client can never supply the path.
      request.body = {[fieldName]: request.file?.path};
      next(error instanceof Error ? toUploadError(error, maxBytes) : error);
    });
  return {contentType: 'multipart/form-data', parse};
}

function toUploadError(error: Error, maxBytes: number): Error {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `The file is larger than ${maxBytes} bytes`,
    );
  }
  const isFileSystemError = 'syscall' in error;
  return isFileSystemError
    ? error
    : new ApiError('MALFORMED_REQUEST', error.message);
}
