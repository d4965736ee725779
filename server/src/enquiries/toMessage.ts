import type {messages} from '../db/schema/enquiries.js';
import type {EnquirySide, Message} from './enquirySchemas.js';
import {detectFraudSignal} from './fraud/detectFraudSignal.js';

/** The sender never sees the fraud signal, which would teach them what to avoid. */
export function toMessage(
  row: typeof messages.$inferSelect,
  readerSide: EnquirySide,
): Message {
  return {
    id: row.id,
    sequence: row.sequence,
    senderSide: row.senderSide,
    message: row.message,
    isRemoved: row.isRemoved,
    createdAt: row.createdAt.toISOString(),
    fraudSignal:
      row.senderSide === readerSide ? null : detectFraudSignal(row.message),
  };
}
