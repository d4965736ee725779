import type {z} from 'zod';
import {ApiError} from './ApiError.js';
import type {FieldError} from './errorSchemas.js';

/** Returns the parsed input, or throws a 422 with the first error of each field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const fieldErrors = new Map<string, FieldError>();
  for (const issue of result.error.issues) {
    const fieldName = String(issue.path[0] ?? 'body');
    if (!fieldErrors.has(fieldName)) {
      fieldErrors.set(fieldName, {
        errorCode: getFieldErrorCode(issue),
        message: issue.message,
      });
    }
  }
  throw new ApiError(
    'VALIDATION_FAILED',
    `Invalid fields: ${[...fieldErrors.keys()].join(', ')}`,
    {
      fieldErrors: Object.fromEntries(fieldErrors),
    },
  );
}

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldError['errorCode'] {
  if (issue.input === undefined) {
    return 'REQUIRED';
  }
  if (issue.code === 'too_small') {
    return 'TOO_SMALL';
  }
  return issue.code === 'too_big' ? 'TOO_LARGE' : 'INVALID';
}
