import type {ErrorCode} from './errorCodes.js';
import type {FieldError, RowError} from './errorSchemas.js';

interface ApiErrorDetails {
  fieldErrors?: Record<string, FieldError>;
  rowErrors?: RowError[];
  retryAfterSeconds?: number;
  /** Logged for a 5xx error, and never sent to the client. */
  cause?: unknown;
}

/** An expected failure, sent to the client as the standard error body. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function createFieldError(
  fieldName: string,
  errorCode: FieldError['errorCode'],
  message: string,
): ApiError {
  return new ApiError('VALIDATION_FAILED', `${fieldName}: ${message}`, {
    fieldErrors: {[fieldName]: {errorCode, message}},
  });
}

export function assertFound<Value>(
  value: Value,
  description: string,
): asserts value is NonNullable<Value> {
  if (value === undefined || value === null) {
    throw new ApiError('NOT_FOUND', `${description} was not found`);
  }
}
