import {eq} from 'drizzle-orm';
import {DAY_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import {runTransaction, type Transaction} from '../db/database.js';
import {messages} from '../db/schema/enquiries.js';
import {defineRateLimit} from '../http/rateLimit.js';
import {runWithinLimits} from '../http/runWithinLimits.js';

const messageLimit = defineRateLimit({
  name: 'daily-message',
  maxCount: 500,
  windowMs: DAY_MS,
});

const enquiryLimit = defineRateLimit({
  name: 'daily-enquiry',
  maxCount: 50,
  windowMs: DAY_MS,
});

/** Runs `work` in a transaction. The repeat of a stored message counts against no limit. */
export async function runWithinMessageLimits<Result>(
  context: AppContext,
  send: {userId: string; messageId: string; isNewEnquiry: boolean},
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const {db} = context;
  const isRepeat =
    (await db.$count(messages, eq(messages.id, send.messageId))) > 0;
  const limits = send.isNewEnquiry
    ? [messageLimit, enquiryLimit]
    : [messageLimit];
  return runWithinLimits(
    context,
    isRepeat ? [] : limits.map(limit => ({limit, key: send.userId})),
    () => runTransaction(db, work),
  );
}
