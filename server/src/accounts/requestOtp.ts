import {z} from 'zod';
import {getClientAddress} from '../http/clientIdentity.js';
import {defineRoute} from '../http/defineRoute.js';
import {mobilePhoneSchema} from '../http/phoneSchemas.js';
import {OTP_RESEND_DELAY_MS} from './otpRules.js';
import {sendOtpCode} from './sendOtpCode.js';

export const requestOtp = defineRoute({
  operationId: 'requestOtp',
  summary: 'Send a sign-in code by SMS',
  method: 'post',
  path: '/auth/otp/request',
  access: 'public',
  body: z.object({phone: mobilePhoneSchema}).meta({id: 'OtpRequest'}),
  response: z.object({resendDelaySeconds: z.int()}).meta({id: 'OtpDelivery'}),
  async handler({context, body, request}) {
    await sendOtpCode(context, body.phone, getClientAddress(request));
    return {resendDelaySeconds: OTP_RESEND_DELAY_MS / 1000};
  },
});
