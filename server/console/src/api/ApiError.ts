import {formatIdentifier} from '../format';
import type {Schemas} from './apiTypes';

/** Any other code shows the server's text, which names the field or record. */
const ERROR_TEXTS: Partial<Record<Schemas['ErrorCode'], string>> = {
  UNAUTHENTICATED: 'Your session has ended. Sign in again.',
  FORBIDDEN: 'Your account is not allowed to do this.',
  NOT_FOUND: 'This record no longer exists.',
  VERSION_CONFLICT:
    'Someone changed this while you had it open. Check the latest version and try again.',
  STATUS_CONFLICT: 'Its status has changed, so this is no longer possible.',
  ENQUIRY_BLOCKED: 'This conversation is blocked.',
  PAYLOAD_TOO_LARGE: 'This file is too large.',
  PHOTO_INVALID: 'This file is not a photo. Use a JPEG, PNG or WebP file.',
  OTP_INVALID: 'That code is not right. Check it and try again.',
  OTP_EXPIRED: 'That code has expired. Ask for a new one.',
  RATE_LIMITED: 'Too many attempts. Wait a little and try again.',
  SMS_UNAVAILABLE: 'We could not send the SMS. Try again in a few minutes.',
  INTERNAL_ERROR: 'Something went wrong on the server. Try again.',
  SERVICE_UNAVAILABLE:
    'The server cannot be reached. Check your connection and try again.',
};

/** A failed request. `message` is ready to show. */
export class ApiError extends Error {
  readonly errorCode: Schemas['ErrorCode'];
  readonly rowErrors: Schemas['RowError'][];
  /** react-admin shows each entry of `body.errors` under the input of that name. */
  readonly body: {errors: Record<string, string>};

  constructor({
    errorCode,
    message,
    fieldErrors = {},
    rowErrors = [],
  }: Schemas['ErrorResponse']) {
    const fieldText = Object.entries(fieldErrors)
      .map(([name, error]) => `${formatIdentifier(name)}: ${error.message}.`)
      .join(' ');
    super(ERROR_TEXTS[errorCode] ?? (fieldText || message));
    this.errorCode = errorCode;
    this.rowErrors = rowErrors;
    const errors = Object.fromEntries(
      Object.entries(fieldErrors).map(([name, error]) => [name, error.message]),
    );
    // Without any entry, the form would count as saved and stop guarding its changes.
    this.body = {errors: {...errors, 'root.serverError': this.message}};
  }
}

export function hasErrorCode(
  error: unknown,
  errorCode: Schemas['ErrorCode'],
): boolean {
  return error instanceof ApiError && error.errorCode === errorCode;
}
