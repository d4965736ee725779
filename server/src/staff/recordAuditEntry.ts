import {isDeepStrictEqual} from 'node:util';
import type {AppContext} from '../context.js';
import type {Transaction} from '../db/database.js';
import {auditEntries, type AuditChanges} from '../db/schema/auditEntries.js';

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
      changes[fieldName] = {from, to};
    }
  }
  await tx
    .insert(auditEntries)
    .values({...entry, changes, createdAt: context.clock.now()});
}
