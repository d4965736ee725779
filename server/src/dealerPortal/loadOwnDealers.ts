import {and, eq} from 'drizzle-orm';
import type {z} from 'zod';
import type {AuthenticatedUser} from '../accounts/authenticateRequest.js';
import type {QueryExecutor} from '../db/database.js';
import {dealers} from '../db/schema/dealers.js';
import {dealerFields, matchVerifiedDealers} from '../dealers/dealerQueries.js';
import type {dealerSchema} from '../dealers/dealerSchemas.js';
import {ApiError} from '../http/ApiError.js';

/** The verified dealers whose `loginPhone` is the user's. Throws a 403 if there is none. */
export async function loadOwnDealers(
  executor: QueryExecutor,
  user: AuthenticatedUser,
): Promise<Array<z.infer<typeof dealerSchema>>> {
  const ownDealers = await executor
    .select(dealerFields)
    .from(dealers)
    .where(and(matchVerifiedDealers(), eq(dealers.loginPhone, user.phone)))
    .orderBy(dealers.name, dealers.id);
  if (ownDealers.length === 0) {
    throw new ApiError(
      'FORBIDDEN',
      'This route requires the loginPhone of a verified dealer',
    );
  }
  return ownDealers;
}
