import {z} from 'zod';
import {runTransaction} from '../db/database.js';
import {getOnlyRow} from '../db/getOnlyRow.js';
import {users} from '../db/schema/accounts.js';
import {defineRoute} from '../http/defineRoute.js';
import {mobilePhoneSchema} from '../http/phoneSchemas.js';
import {tokensSchema, toUser, userSchema} from './accountSchemas.js';
import {otpCodeSchema} from './otpRules.js';
import {redeemOtpCode} from './redeemOtpCode.js';
import {restoreSuspension} from './retainedSuspensions.js';
import {createSession} from './sessionTokens.js';

export const verifyOtp = defineRoute({
  operationId: 'verifyOtp',
  summary: 'Sign in with a code, creating the account on first use',
  method: 'post',
  path: '/auth/otp/verify',
  access: 'public',
  body: z
    .object({phone: mobilePhoneSchema, code: otpCodeSchema})
    .meta({id: 'OtpVerification'}),
  response: z
    .object({...tokensSchema.shape, user: userSchema})
    .meta({id: 'SignInResult'}),
  async handler({context, body: {phone, code}}) {
    await redeemOtpCode(context, phone, code);
    return runTransaction(context.db, async tx => {
      // The row's lock orders this after a concurrent deletion, or before it.
      const user = await tx
        .insert(users)
        .values({phone, createdAt: context.clock.now()})
        // An update that changes nothing makes RETURNING yield the existing row.
        .onConflictDoUpdate({target: users.phone, set: {phone}})
        .returning()
        .then(getOnlyRow);
      await restoreSuspension(context, tx, user);
      return {
        ...(await createSession(context, user.id, tx)),
        user: toUser(user),
      };
    });
  },
});
