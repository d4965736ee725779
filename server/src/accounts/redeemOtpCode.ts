import {eq} from 'drizzle-orm';
import {addDays} from '../calendar.js';
import type {AppContext} from '../context.js';
import {runTransaction, type Transaction} from '../db/database.js';
import {otpCodes} from '../db/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';
import {
  assertBelowDailyFailureLimit,
  hashOtpCode,
  MAX_ATTEMPTS_PER_CODE,
  type OtpRow,
} from './otpRules.js';

/** Proves that the caller holds `phone`, or throws OTP_INVALID, OTP_EXPIRED or RATE_LIMITED. */
export async function redeemOtpCode(
  context: AppContext,
  phone: string,
  code: string,
): Promise<void> {
  const now = context.clock.now();
  const isCorrect = await runTransaction(context.db, async tx => {
    const [row] = await tx
      .select()
      .from(otpCodes)
      .where(eq(otpCodes.phone, phone))
      .for('update');
    if (row) {
      assertBelowDailyFailureLimit(row, now);
    }
    if (!row || !isRedeemable(row, now)) {
      throw new ApiError(
        'OTP_EXPIRED',
        'The code is expired, used or out of attempts',
      );
    }
    if (row.codeHash !== hashOtpCode(context, phone, code)) {
      await recordFailure(tx, row, now);
      return false;
    }
    await tx
      .update(otpCodes)
      .set({codeHash: null})
      .where(eq(otpCodes.phone, phone));
    return true;
  });
  // Thrown after the commit, since a rollback would discard the recorded failure.
  if (!isCorrect) {
    throw new ApiError('OTP_INVALID', 'The code does not match');
  }
}

function isRedeemable(row: OtpRow, now: Date): boolean {
  return (
    row.codeHash !== null &&
    row.expiresAt > now &&
    row.attemptCount < MAX_ATTEMPTS_PER_CODE
  );
}

async function recordFailure(
  tx: Transaction,
  row: OtpRow,
  now: Date,
): Promise<void> {
  const dailyFailures =
    row.dailyFailuresResetAt && row.dailyFailuresResetAt > now
      ? {dailyFailureCount: row.dailyFailureCount + 1}
      : {dailyFailureCount: 1, dailyFailuresResetAt: addDays(now, 1)};
  await tx
    .update(otpCodes)
    .set({attemptCount: row.attemptCount + 1, ...dailyFailures})
    .where(eq(otpCodes.phone, row.phone));
}
