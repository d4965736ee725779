import {z} from 'zod';
import {userRole, type users} from '../db/schema/accounts.js';
import {cityIdSchema, idSchema, instantSchema} from '../http/fieldSchemas.js';

export type UserRow = typeof users.$inferSelect;

export const userSchema = z
  .object({
    id: idSchema,
    phone: z.string(),
    phoneVerified: z.boolean(),
    displayName: z
      .string()
      .meta({description: 'Empty until the user chooses one'}),
    city: cityIdSchema.nullable(),
    role: z.enum(userRole.enumValues),
    createdAt: instantSchema,
  })
  .meta({id: 'User'});

export const tokensSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'Tokens'});

export type Tokens = z.infer<typeof tokensSchema>;

export function toUser(row: UserRow): z.infer<typeof userSchema> {
  return {
    id: row.id,
    phone: row.phone,
    // Nobody can sign in without a code sent to their phone.
    phoneVerified: true,
    displayName: row.displayName,
    city: row.city,
    role: row.role,
    createdAt: row.createdAt.toISOString(),
  };
}
