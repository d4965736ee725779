import {defineRoute} from '../http/defineRoute.js';
import {deleteAccount} from './deleteAccount.js';

export const deleteMe = defineRoute({
  operationId: 'deleteMe',
  summary: 'Delete the account with its listings, reviews and enquiries',
  method: 'delete',
  path: '/me',
  access: 'user',
  allowsSuspendedUser: true,
  handler: ({context, user}) => deleteAccount(context, user.phone),
});
