import type {AppContext} from '../context.js';
import {ApiError} from '../http/ApiError.js';
import {createSms} from './createSms.js';
import {sendWithinBudget} from './sendWithinBudget.js';
import type {SmsTemplateName, SmsValues} from './smsTemplates.js';

/**
 * For job handlers, outside a transaction. Rejects when the gateway fails, so that the
 * job retries. A notification over a daily cap is logged and dropped.
 */
export async function sendNotification<
  Name extends Exclude<SmsTemplateName, 'signInCode'>,
>(
  context: AppContext,
  phone: string,
  templateName: Name,
  values: SmsValues<Name>,
): Promise<void> {
  const sms = createSms(context.settings, phone, templateName, values);
  try {
    await sendWithinBudget(context, 'notification', sms);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.errorCode !== 'RATE_LIMITED') {
      throw error.details.cause;
    }
    context.logger.warn({templateName}, `SMS dropped: ${error.message}`);
  }
}
