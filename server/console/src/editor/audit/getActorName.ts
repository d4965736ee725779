import type {Schemas} from '../../api/apiTypes';

export function getActorName(entry: Schemas['StaffAuditEntry']): string {
  return entry.actorName || entry.actorMaskedPhone || 'Deleted account';
}
