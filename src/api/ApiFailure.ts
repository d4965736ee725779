import {isAxiosError} from 'axios';
import type {Schemas} from './apiTypes';

export type FailureCode = Schemas['ErrorCode'] | 'NETWORK_ERROR' | 'TIMEOUT';

/** The error of every query and mutation. It is serializable and holds no token. */
export interface ApiFailure {
  errorCode: FailureCode;
  fieldErrors?: Schemas['ErrorResponse']['fieldErrors'];
  retryAfterSeconds?: number;
}

/** Accepts anything that a request can reject with. */
export function toApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) {
    return isApiFailure(error) ? error : {errorCode: 'INTERNAL_ERROR'};
  }
  const {response, code} = error;
  if (response?.data?.errorCode) {
    return {
      errorCode: response.data.errorCode,
      fieldErrors: response.data.fieldErrors,
      retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    };
  }
  // Any other response comes from a proxy or a captive portal, not from our server.
  if (response?.status === 413) {
    return {errorCode: 'PAYLOAD_TOO_LARGE'};
  }
  return {errorCode: code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK_ERROR'};
}

export function isConnectionFailure({errorCode}: ApiFailure): boolean {
  return errorCode === 'NETWORK_ERROR' || errorCode === 'TIMEOUT';
}

function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'errorCode' in error;
}
