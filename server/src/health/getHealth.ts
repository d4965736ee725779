import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.js';

export const getHealth = defineRoute({
  operationId: 'getHealth',
  summary: 'Answers 200 only while the database does',
  method: 'get',
  path: '/health',
  access: 'public',
  response: z.object({status: z.literal('ok')}),
  async handler({context}) {
    await context.db.execute(sql`SELECT 1`);
    return {status: 'ok' as const};
  },
});
