import {and, eq} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.js';
import {listings} from '../../db/schema/listings.js';
import {ApiError} from '../../http/ApiError.js';
import {createActionRoute} from '../resources/createActionRoute.js';
import {takeDownListings} from '../takeDownListings.js';
import {userResource} from './userResource.js';

export const userActionRoutes = [
  createActionRoute(userResource, {
    name: 'suspend',
    summary: "Stops a user's writes and takes down their live listings",
    getLabel: user => user.maskedPhone,
    async apply(tx, {id, role, isSuspended}, {context, editorId}) {
      if (isSuspended) {
        throw new ApiError('STATUS_CONFLICT', 'The user is already suspended');
      }
      if (role === 'editor') {
        throw new ApiError(
          'STATUS_CONFLICT',
          'The user is an editor; remove them from the staff first',
        );
      }
      await tx
        .update(users)
        .set({suspendedAt: context.clock.now()})
        .where(eq(users.id, id));
      await takeDownListings(context, tx, {
        editorId,
        condition: and(eq(listings.sellerId, id), eq(listings.status, 'live')),
        reason: 'Removed because your account was suspended.',
      });
    },
  }),
  createActionRoute(userResource, {
    name: 'reinstate',
    summary: 'Ends a suspension; listings that it took down stay rejected',
    getLabel: user => user.maskedPhone,
    async apply(tx, {id, isSuspended}) {
      if (!isSuspended) {
        throw new ApiError('STATUS_CONFLICT', 'The user is not suspended');
      }
      await tx.update(users).set({suspendedAt: null}).where(eq(users.id, id));
    },
  }),
];
