import {DAY_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {ApiError} from '../http/ApiError.js';
import {defineRateLimit, type RateLimit} from '../http/rateLimit.js';
import {runWithinLimits} from '../http/runWithinLimits.js';
import {memoizeByContext} from '../memoizeByContext.js';
import type {Sms} from './SmsSender.js';
import type {SmsDailyCaps} from './smsSettings.js';

type BudgetName = 'signInCode' | 'notification';

const getBudgets = memoizeByContext(({settings}) => ({
  signInCode: defineBudget('sign-in-sms', settings.sms.signInCodeCaps),
  notification: defineBudget('notification-sms', settings.sms.notificationCaps),
}));

/**
 * Throws RATE_LIMITED when a daily cap is reached, and SMS_UNAVAILABLE when the gateway
 * fails. Only an SMS that the gateway accepted counts toward the caps.
 */
export async function sendWithinBudget(
  context: AppContext,
  budgetName: BudgetName,
  sms: Sms,
): Promise<void> {
  const {recipientLimit, serverLimit} = getBudgets(context)[budgetName];
  const uses = [
    {limit: recipientLimit, key: sms.phone},
    {limit: serverLimit, key: 'server'},
  ];
  await runWithinLimits(context, uses, async () => {
    try {
      await context.smsSender.sendSms(sms);
    } catch (cause) {
      throw new ApiError(
        'SMS_UNAVAILABLE',
        'The SMS gateway did not accept the message',
        {cause},
      );
    }
  });
}

function defineBudget(
  name: string,
  caps: SmsDailyCaps,
): {recipientLimit: RateLimit; serverLimit: RateLimit} {
  return {
    recipientLimit: defineRateLimit({
      name: `${name}-per-recipient`,
      maxCount: caps.perRecipient,
      windowMs: DAY_MS,
    }),
    serverLimit: defineRateLimit({
      name: `${name}-per-server`,
      maxCount: caps.perServer,
      windowMs: DAY_MS,
    }),
  };
}
