import {and, eq} from 'drizzle-orm';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import {MINUTE_MS} from '../calendar.js';
import type {AppContext} from '../context.js';
import type {Transaction} from '../db/database.js';
import {enquiries, messages} from '../db/schema/enquiries.js';
import {ApiError} from '../http/ApiError.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {announceUnreadMessageJob} from './announceUnreadMessageJob.js';
import {getSide, lockEnquiry, READ_SEQUENCE_KEYS} from './enquiryAccess.js';
import type {Message, MessageInput} from './enquirySchemas.js';
import {toMessage} from './toMessage.js';

const ANNOUNCEMENT_DELAY_MS = 2 * MINUTE_MS;

/**
 * Idempotent by `input.messageId`. The enquiry's lock makes messages commit in
 * `sequence` order, so a read marker never passes a message that is not yet visible.
 */
export async function appendMessage(
  context: AppContext,
  tx: Transaction,
  sender: AuthenticatedUser,
  enquiryId: string,
  input: MessageInput,
): Promise<Message> {
  const enquiry = await lockEnquiry(tx, sender, enquiryId);
  const senderSide = getSide(enquiry, sender);
  const matchSender = and(
    eq(messages.enquiryId, enquiryId),
    eq(messages.senderSide, senderSide),
  );

  const [storedMessage] = await tx
    .select()
    .from(messages)
    .where(
      and(
        matchSender,
        eq(messages.id, input.messageId),
        eq(messages.message, input.message),
      ),
    );
  if (storedMessage) {
    return toMessage(storedMessage, senderSide);
  }
  if (enquiry.isBlockedByBuyer || enquiry.isBlockedBySeller) {
    throw new ApiError('ENQUIRY_BLOCKED', 'A party has blocked this enquiry');
  }

  const [message] = await tx
    .insert(messages)
    .values({
      id: input.messageId,
      enquiryId,
      senderSide,
      message: input.message,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!message) {
    throw new ApiError('ID_CONFLICT', 'messageId names a different message');
  }
  await tx
    .update(enquiries)
    .set({
      lastMessageAt: message.createdAt,
      [READ_SEQUENCE_KEYS[senderSide]]: message.sequence,
    })
    .where(eq(enquiries.id, enquiryId));

  const isFirstOfSide = (await tx.$count(messages, matchSender)) === 1;
  if (isFirstOfSide) {
    await enqueueJob(
      context,
      tx,
      announceUnreadMessageJob,
      {messageId: message.id},
      ANNOUNCEMENT_DELAY_MS,
    );
  }
  return toMessage(message, senderSide);
}
