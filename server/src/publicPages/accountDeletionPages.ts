import express, {type Response} from 'express';
import {z} from 'zod';
import {deleteAccount} from '../accounts/deleteAccount.js';
import {otpCodeSchema} from '../accounts/otpRules.js';
import {redeemOtpCode} from '../accounts/redeemOtpCode.js';
import {sendOtpCode} from '../accounts/sendOtpCode.js';
import {ApiError} from '../http/ApiError.js';
import {getClientAddress} from '../http/clientIdentity.js';
import {defineRoute} from '../http/defineRoute.js';
import {ERROR_STATUSES, type ErrorCode} from '../http/errorCodes.js';
import {parseInput} from '../http/parseInput.js';
import {mobilePhoneSchema} from '../http/phoneSchemas.js';
import {sendPage} from './sendPage.js';

interface DeletionForm {
  phone: string;
  isCodeSent: boolean;
  error?: string;
}

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  VALIDATION_FAILED: 'Enter a 10-digit Indian mobile number.',
  OTP_INVALID: 'Invalid code',
  OTP_EXPIRED: 'That code has expired. Ask for a new one.',
  RATE_LIMITED: 'Too many attempts. Please try again later.',
  SMS_UNAVAILABLE: "We couldn't send the SMS. Please try again shortly.",
};

const getAccountDeletionPage = defineRoute({
  operationId: 'getAccountDeletionPage',
  summary: 'The form that deletes an account without the app',
  method: 'get',
  path: '/delete-account',
  access: 'public',
  responseContentType: 'text/html',
  handler: async ({response}) =>
    sendForm(response, {phone: '', isCodeSent: false}),
});

const submitAccountDeletion = defineRoute({
  operationId: 'submitAccountDeletion',
  summary: 'Without `code`, sends one to `phone`; with it, deletes the account',
  method: 'post',
  path: '/delete-account',
  access: 'public',
  body: z.object({phone: z.string(), code: z.string().optional()}),
  bodyParser: {
    contentType: 'application/x-www-form-urlencoded',
    parse: express.urlencoded({limit: '1kb'}),
  },
  responseContentType: 'text/html',
  async handler({context, body, request, response}) {
    try {
      const phone = parseInput(mobilePhoneSchema, body.phone);
      if (body.code === undefined) {
        await sendOtpCode(context, phone, getClientAddress(request));
        sendForm(response, {phone, isCodeSent: true});
        return;
      }
      await redeemOtpCode(
        context,
        phone,
        otpCodeSchema.catch('').parse(body.code),
      );
      await deleteAccount(context, phone);
      sendPage(response, {
        template: 'message',
        title: 'Your account is deleted',
        message: 'Pahiya no longer holds your name or number.',
      });
    } catch (error) {
      if (!(error instanceof ApiError && error.errorCode in ERROR_MESSAGES)) {
        throw error;
      }
      const {errorCode} = error;
      sendForm(response.status(ERROR_STATUSES[errorCode]), {
        phone: body.phone,
        isCodeSent: errorCode === 'OTP_INVALID',
        error: ERROR_MESSAGES[errorCode],
      });
    }
  },
});

export const accountDeletionPages = [
  getAccountDeletionPage,
  submitAccountDeletion,
];

function sendForm(response: Response, form: DeletionForm): void {
  sendPage(response, {
    template: 'accountDeletion',
    title: 'Delete your account',
    ...form,
  });
}
