import {findCityOrThrow} from '../cities/findCityOrThrow.js';
import type {AppContext} from '../context.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {formatListingTitle} from '../listings/listingQueries.js';
import type {ListingStatus} from '../listings/listingSchemas.js';
import {loadListingDetail} from '../listings/loadListingDetail.js';
import {formatDate, formatRupees, POWERTRAIN_LABELS} from './pageFormats.js';
import {sendSharedPage, type Page} from './sendPage.js';

const STATUS_NOTICES: Partial<Record<ListingStatus, string>> = {
  sold: 'This vehicle has been sold.',
  expired: 'This listing has expired.',
};

export const getListingPage = defineRoute({
  operationId: 'getListingPage',
  summary: "A listing's public page",
  method: 'get',
  path: '/l/{id}',
  access: 'public',
  params: idParamsSchema,
  responseContentType: 'text/html',
  handler: ({context, params, response}) =>
    sendSharedPage(response, loadPage(context, params.id)),
});

async function loadPage(context: AppContext, id: string): Promise<Page> {
  const listing = await loadListingDetail(context, id, null);
  const city = await findCityOrThrow(context.db, listing.city);
  const price = formatRupees(listing.price);
  const statusNotice = STATUS_NOTICES[listing.status];
  const facts = {
    Driven: `${listing.kmDriven.toLocaleString('en-IN')} km`,
    Fuel: POWERTRAIN_LABELS[listing.fuel],
    Gearbox: POWERTRAIN_LABELS[listing.transmission],
    Owners: listing.owners,
    City: city.name,
    Posted: formatDate(listing.postedAt ?? listing.createdAt),
  };
  return {
    template: 'listing',
    title: [formatListingTitle(listing), listing.variantName].join(' ').trim(),
    preview: {
      url: listing.shareUrl,
      description:
        statusNotice ??
        [price, facts.Driven, facts.Fuel, city.name].join(' · '),
      photoUrl: listing.coverUrl,
    },
    photoUrls: listing.photoUrls,
    description: listing.description,
    price,
    statusNotice,
    facts,
  };
}
