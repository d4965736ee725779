import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {AppContext} from '../context.js';
import {createKeyedHash} from '../createKeyedHash.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {ApiError} from './ApiError.js';

export interface RateLimit {
  /** Counts one use, or throws a 429. Call it outside a transaction. */
  consume(context: AppContext, key: string): Promise<void>;
  /** Returns a use that was counted for an action that then did not happen. */
  refund(context: AppContext, key: string): Promise<void>;
}

/** Counters live in PostgreSQL, under hashed keys, so all processes share them. */
export function defineRateLimit(options: {
  name: string;
  maxCount: number;
  windowMs: number;
}): RateLimit {
  const {name, maxCount, windowMs} = options;
  const getLimiter = memoizeByContext(
    context =>
      new RateLimiterPostgres({
        storeClient: context.db.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowMs / 1000,
      }),
  );

  return {
    async consume(context, key) {
      try {
        await getLimiter(context).consume(createKeyedHash(context, name, key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new ApiError(
          'RATE_LIMITED',
          `The ${name} limit of ${maxCount} is reached`,
          {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
          },
        );
      }
    },
    async refund(context, key) {
      await getLimiter(context).reward(createKeyedHash(context, name, key));
    },
  };
}
