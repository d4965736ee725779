import {z} from 'zod';
import {ERROR_STATUSES, type ErrorCode} from './errorCodes.js';

const fieldErrorSchema = z
  .object({
    errorCode: z.enum([
      'REQUIRED',
      'INVALID',
      'TOO_SMALL',
      'TOO_LARGE',
      'NOT_FOUND',
    ]),
    message: z.string(),
  })
  .meta({id: 'FieldError'});

export const errorResponseSchema = z
  .object({
    errorCode: z
      .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
      .meta({id: 'ErrorCode'}),
    message: z.string(),
    fieldErrors: z.record(z.string(), fieldErrorSchema).optional(),
  })
  .meta({id: 'ErrorResponse'});

export type FieldError = z.infer<typeof fieldErrorSchema>;
