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

const rowErrorSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet numbers it, from 1'),
    column: z.string().nullable().describe('Null if the whole row is at fault'),
    message: z.string(),
  })
  .meta({id: 'RowError'});

export const errorResponseSchema = z
  .object({
    errorCode: z
      .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
      .meta({id: 'ErrorCode'}),
    message: z.string(),
    fieldErrors: z.record(z.string(), fieldErrorSchema).optional(),
    rowErrors: z
      .array(rowErrorSchema)
      .optional()
      .describe('Set by a CSV import'),
  })
  .meta({id: 'ErrorResponse'});

export type FieldError = z.infer<typeof fieldErrorSchema>;
export type RowError = z.infer<typeof rowErrorSchema>;
