import {and, eq, isNull, ne} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {ApiError} from '../../http/ApiError.js';
import {defineRoute} from '../../http/defineRoute.js';
import {idParamsSchema} from '../../http/fieldSchemas.js';
import {recordAuditEntry} from '../recordAuditEntry.js';
import {loadItem} from '../resources/loadItem.js';
import {runStaffTransaction} from '../runStaffTransaction.js';
import {memberResource} from './memberResource.js';

export const removeMember = defineRoute({
  operationId: 'deleteStaffMember',
  summary: 'Takes the editor role from anyone but the last editor',
  method: 'delete',
  path: '/staff/members/{id}',
  access: 'editor',
  params: idParamsSchema,
  handler: ({context, user, params: {id}}) =>
    runStaffTransaction(context, async tx => {
      const now = context.clock.now();
      const member = await loadItem(tx, memberResource, id, now);
      const otherEditorCount = await tx.$count(
        users,
        and(
          eq(users.role, 'editor'),
          isNull(users.suspendedAt),
          ne(users.id, id),
        ),
      );
      if (otherEditorCount === 0) {
        throw new ApiError(
          'RECORD_IN_USE',
          'The last editor cannot be removed; add another first',
        );
      }
      await tx.update(users).set({role: 'user'}).where(eq(users.id, id));
      await recordAuditEntry(context, tx, {
        actorId: user.id,
        action: 'delete',
        resource: memberResource.name,
        recordId: id,
        recordLabel: member.phone,
      });
    }),
});
