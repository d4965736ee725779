import {and, eq} from 'drizzle-orm';
import {HOUR_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {runTransaction} from '../db/database.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {otpCodes} from '../db/schema/accounts.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {runWithinLimits} from '../http/runWithinLimits.js';
import {createSms} from '../sms/createSms.js';
import {sendWithinBudget} from '../sms/sendWithinBudget.js';
import {
  assertBelowDailyFailureLimit,
  assertResendDelayElapsed,
  hashOtpCode,
  OTP_LIFETIME_MS,
} from './otpRules.js';

const phoneAndAddressLimit = defineRateLimit({
  name: 'otp-per-phone-and-address',
  maxCount: 5,
  windowMs: HOUR_MS,
});

const phoneLimit = defineRateLimit({
  name: 'otp-per-phone',
  maxCount: 15,
  windowMs: HOUR_MS,
});

/** High, because mobile carriers put many subscribers behind one address. */
const addressLimit = defineRateLimit({
  name: 'otp-per-address',
  maxCount: 100,
  windowMs: HOUR_MS,
});

/** Replaces the phone's code and sends it. Throws RATE_LIMITED or SMS_UNAVAILABLE. */
export async function sendOtpCode(
  context: AppContext,
  phone: string,
  clientAddress: string,
): Promise<void> {
  const uses = [
    {limit: addressLimit, key: clientAddress},
    {limit: phoneAndAddressLimit, key: `${phone} ${clientAddress}`},
    {limit: phoneLimit, key: phone},
  ];
  await runWithinLimits(context, uses, async () => {
    const code = context.generateOtpCode();
    const codeHash = hashOtpCode(context, phone, code);
    await storeCodeHash(context, phone, codeHash);
    try {
      const sms = createSms(context.settings, phone, 'signInCode', {code});
      await sendWithinBudget(context, 'signInCode', sms);
    } catch (error) {
      await context.db
        .update(otpCodes)
        .set({codeHash: null})
        .where(and(eq(otpCodes.phone, phone), eq(otpCodes.codeHash, codeHash)));
      throw error;
    }
  });
}

async function storeCodeHash(
  context: AppContext,
  phone: string,
  codeHash: string,
): Promise<void> {
  const now = context.clock.now();
  const expiresAt = new Date(now.getTime() + OTP_LIFETIME_MS);
  await runTransaction(context.db, async tx => {
    // Creates or locks the phone's row, which serializes concurrent requests.
    const previous = await tx
      .insert(otpCodes)
      .values({phone, expiresAt})
      .onConflictDoUpdate({target: otpCodes.phone, set: {phone}})
      .returning()
      .then(getOnlyRow);
    assertBelowDailyFailureLimit(previous, now);
    assertResendDelayElapsed(previous, now);
    await tx
      .update(otpCodes)
      .set({codeHash, attemptCount: 0, createdAt: now, expiresAt})
      .where(eq(otpCodes.phone, phone));
  });
}
