import {z} from 'zod';
import {MINUTE_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {createKeyedHash} from '../createKeyedHash.js';
import type {otpCodes} from '../db/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';
import {toAsciiDigits} from '../toAsciiDigits.js';

export const OTP_LIFETIME_MS = 10 * MINUTE_MS;
export const OTP_RESEND_DELAY_MS = 30_000;
export const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_DAILY_FAILURES = 20;

export type OtpRow = typeof otpCodes.$inferSelect;

export const otpCodeSchema = z
  .string()
  .overwrite(code => toAsciiDigits(code).replace(/\s/g, ''))
  .length(6)
  .regex(/^\d+$/, 'Must have only the digits 0 to 9');

export function hashOtpCode(
  context: AppContext,
  phone: string,
  code: string,
): string {
  return createKeyedHash(context, 'otp', `${phone}:${code}`);
}

export function assertBelowDailyFailureLimit(row: OtpRow, now: Date): void {
  if (row.dailyFailureCount >= MAX_DAILY_FAILURES && row.dailyFailuresResetAt) {
    assertTimeReached(
      row.dailyFailuresResetAt.getTime(),
      now,
      `This phone has had ${MAX_DAILY_FAILURES} wrong codes in a day`,
    );
  }
}

export function assertResendDelayElapsed(row: OtpRow, now: Date): void {
  if (row.codeHash !== null) {
    assertTimeReached(
      row.createdAt.getTime() + OTP_RESEND_DELAY_MS,
      now,
      `A code was sent less than ${OTP_RESEND_DELAY_MS / 1000} s ago`,
    );
  }
}

function assertTimeReached(time: number, now: Date, message: string): void {
  const remainingMs = time - now.getTime();
  if (remainingMs > 0) {
    throw new ApiError('RATE_LIMITED', message, {
      retryAfterSeconds: Math.ceil(remainingMs / 1000),
    });
  }
}
