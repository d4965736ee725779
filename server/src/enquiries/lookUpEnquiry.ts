import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.js';
import {idSchema} from '../http/fieldSchemas.js';
import {enquirySubjectSchema, subjectIdsSchema} from './enquirySchemas.js';
import {resolveSubject} from './resolveSubject.js';

export const lookUpEnquiry = defineRoute({
  operationId: 'lookUpEnquiry',
  summary:
    "A listing or dealer as an enquiry's subject, and the caller's enquiry on it if one exists",
  method: 'get',
  path: '/enquiries/lookup',
  access: 'user',
  query: subjectIdsSchema,
  response: z
    .object({enquiryId: idSchema.nullable(), subject: enquirySubjectSchema})
    .meta({id: 'EnquiryLookup'}),
  handler: ({context, user, query}) => resolveSubject(context, user, query),
});
