import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {loadStaffListing} from './loadStaffListing.js';
import {staffListingSchema} from './moderationSchemas.js';

export const getStaffListing = defineRoute({
  operationId: 'getStaffListing',
  summary: "A listing with its version and its seller's history",
  method: 'get',
  path: '/staff/listings/{id}',
  access: 'editor',
  params: idParamsSchema,
  response: staffListingSchema,
  handler: ({context, user, params}) =>
    loadStaffListing(context, params.id, user),
});
