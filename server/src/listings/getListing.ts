import {getGuestKey} from '../http/clientIdentity.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {listingDetailSchema} from './listingSchemas.js';
import {loadListingDetail} from './loadListingDetail.js';
import {recordListingView} from './recordListingView.js';

export const getListing = defineRoute({
  operationId: 'getListing',
  summary: 'A listing; only its seller and editors can read unapproved content',
  method: 'get',
  path: '/listings/{id}',
  access: 'optional',
  params: idParamsSchema,
  response: listingDetailSchema,
  async handler({context, user, params, request}) {
    const listing = await loadListingDetail(context, params.id, user);
    if (listing.status !== 'live' || listing.isOwner) {
      return listing;
    }
    const viewerKey = user ? user.id : `guest:${getGuestKey(request)}`;
    const isCounted = await recordListingView(context, listing.id, viewerKey);
    return {...listing, views: listing.views + Number(isCounted)};
  },
});
