import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {isDatabaseUnavailable} from '../db/databaseErrors.js';
import {ApiError} from './ApiError.js';
import {ERROR_STATUSES} from './errorCodes.js';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const {errorCode, message, details} = toApiError(error);
    const status = ERROR_STATUSES[errorCode];
    if (status >= 500) {
      logger.error({error: details.cause ?? error}, message);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.status(status).type('json').set('Cache-Control', 'no-store').json({
      errorCode,
      message,
      fieldErrors: details.fieldErrors,
      rowErrors: details.rowErrors,
    });
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parsers attach a 4xx `status` to the errors they raise.
  if (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) < 500
  ) {
    return error.status === 413
      ? new ApiError('PAYLOAD_TOO_LARGE', 'The request body is too large')
      : new ApiError('MALFORMED_REQUEST', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable');
  }
  return new ApiError('INTERNAL_ERROR', 'The request failed unexpectedly');
}
