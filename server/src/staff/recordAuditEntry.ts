import {isDeepStrictEqual} from 'node:util';
import type {AppContext} from '../context.js';
import type {Transaction} from '../db/database.js';
import {auditEntries, type AuditChanges} from '../db/schema/auditEntries.js';
import {maskPhoneNumbers} from './maskPhoneNumbers.js';

const MAX_TEXT_LENGTH = 2_000;

type FieldValues = Record<string, unknown>;

interface AuditEvent {
  actorId: string;
  /** A verb, such as `create` or `approve`. */
  action: string;
  /** The path segment after `/staff/`, such as `listings`. */
  resource: string;
  recordId: string;
  recordLabel: string;
  previousValues?: FieldValues;
  /** The fields that the action wrote. Only those that changed are stored. */
  newValues?: FieldValues;
}

/** Takes the write's own transaction, so that neither commits without the other. */
export async function recordAuditEntry(
  context: AppContext,
  tx: Transaction,
  {previousValues = {}, newValues = {}, ...entry}: AuditEvent,
): Promise<void> {
  const changes: AuditChanges = {};
  for (const [fieldName, to] of Object.entries(newValues)) {
    const from = previousValues[fieldName] ?? null;
    if (to !== undefined && !isDeepStrictEqual(from, to)) {
      changes[fieldName] = {from: redactValue(from), to: redactValue(to)};
    }
  }
  await tx.insert(auditEntries).values({
    ...entry,
    recordLabel: maskPhoneNumbers(entry.recordLabel),
    changes,
    createdAt: context.clock.now(),
  });
}

/** Masks phone numbers and truncates long text, at any depth of `value`. */
function redactValue(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value), (_key, member: unknown) =>
    typeof member === 'string'
      ? truncateText(maskPhoneNumbers(member))
      : member,
  );
}

function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH
    ? `${characters.slice(0, MAX_TEXT_LENGTH).join('')}…`
    : text;
}
