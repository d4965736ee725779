import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.js';
import {idSchema} from '../http/fieldSchemas.js';
import {
  enquirySubjectSchema,
  messagePageSchema,
  subjectIdsSchema,
} from './enquirySchemas.js';
import {loadMessagePage} from './loadMessagePage.js';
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
    .object({
      enquiryId: idSchema.nullable(),
      subject: enquirySubjectSchema,
      messagePage: z
        .union([messagePageSchema, z.null()])
        .describe("The enquiry's first page, which saves a second request"),
    })
    .meta({id: 'EnquiryLookup'}),
  async handler({context, user, query}) {
    const {enquiryId, subject} = await resolveSubject(context, user, query);
    const messagePage = enquiryId
      ? await loadMessagePage(context, user, enquiryId)
      : null;
    return {enquiryId, subject, messagePage};
  },
});
