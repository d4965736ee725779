import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {getOnlyRow} from '../../db/getOnlyRow.js';
import {users} from '../../db/schema/accounts.js';
import {ApiError} from '../../http/ApiError.js';
import {defineRoute} from '../../http/defineRoute.js';
import {mobilePhoneSchema} from '../../http/phoneSchemas.js';
import {recordAuditEntry} from '../recordAuditEntry.js';
import {runStaffTransaction} from '../runStaffTransaction.js';
import {memberResource} from './memberResource.js';

export const addMember = defineRoute({
  operationId: 'createStaffMember',
  summary: 'Gives a phone number the editor role; it need not have an account',
  method: 'post',
  path: '/staff/members',
  access: 'editor',
  body: z.object({phone: mobilePhoneSchema}).meta({id: 'CreateMemberRequest'}),
  response: memberResource.itemSchema,
  status: 201,
  handler: ({context, user, body: {phone}}) =>
    runStaffTransaction(context, async tx => {
      const [account] = await tx
        .select()
        .from(users)
        .where(eq(users.phone, phone));
      if (account?.role === 'editor') {
        throw new ApiError(
          'ALREADY_EXISTS',
          'This number is already an editor',
        );
      }
      if (account?.suspendedAt) {
        throw new ApiError(
          'STATUS_CONFLICT',
          'This user is suspended; reinstate them first',
        );
      }
      const {id, displayName} = await tx
        .insert(users)
        .values({phone, role: 'editor', createdAt: context.clock.now()})
        .onConflictDoUpdate({target: users.phone, set: {role: 'editor'}})
        .returning()
        .then(getOnlyRow);
      await recordAuditEntry(context, tx, {
        actorId: user.id,
        action: 'create',
        resource: memberResource.name,
        recordId: id,
        recordLabel: phone,
      });
      return {id, displayName, phone};
    }),
});
