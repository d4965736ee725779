import {defineRoute} from '../http/defineRoute.js';
import {createPageSchema} from '../http/pagination.js';
import {listingSummarySchema} from './listingSchemas.js';
import {listingQuerySchema, loadListingPage} from './loadListingPage.js';

export const listListings = defineRoute({
  operationId: 'listListings',
  summary: 'Live listings, filtered and sorted',
  method: 'get',
  path: '/listings',
  access: 'public',
  query: listingQuerySchema,
  response: createPageSchema(listingSummarySchema).meta({id: 'ListingPage'}),
  handler: ({context, query}) => loadListingPage(context, query),
});
