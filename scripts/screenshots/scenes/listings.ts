import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {components} from '../../../src/api/generated/schema';
import type {Scene, SceneContext, Scenes} from '../Scene';

type Listing = components['schemas']['ListingDetail'];

const USED_CARS_PATH = '/research?segment=usedCars';
const DETAIL_PATH_PATTERN = /^\/listings\/[0-9a-f-]{36}$/;

export const scenes: Scenes = {
  cars: ({app}) => app.openPath(USED_CARS_PATH),
  bikes: ({app}) => app.openPath('/research?segment=usedBikes'),
  loading: async ({app}) => {
    await app.stallRequests('/listings');
    await app.openPath(USED_CARS_PATH);
  },
  error: async ({app}) => {
    await app.failRequests('/listings');
    await app.openPath(USED_CARS_PATH);
  },
  empty: async ({app}) => {
    await app.stubResponse('/listings', {items: [], nextCursor: null});
    await app.openPath(USED_CARS_PATH);
  },
  offline: async ({app, page}) => {
    await app.openPath(USED_CARS_PATH);
    await page.getByText('₹').first().waitFor();
    await app.goOffline();
  },
  'offline-uncached': async ({app}) => {
    await app.goOffline();
    await app.openPath(USED_CARS_PATH);
  },
  'price-filter': async ({page, app, t}) => {
    await app.openPath(USED_CARS_PATH);
    await page
      .getByRole('button', {name: t('listings.filters.price'), exact: true})
      .click();
    await page.getByLabel(t('listings.filters.priceMin')).fill('5,00,000');
    await page.getByLabel(t('listings.filters.priceMax')).fill('300000');
    await page.getByRole('button', {name: t('research.showResults')}).click();
  },
  'year-filter': async ({page, app, t}) => {
    await app.openPath(USED_CARS_PATH);
    await page
      .getByRole('button', {name: t('listings.filters.year'), exact: true})
      .click();
  },
  'brand-filter': async ({page, app, t}) => {
    await app.openPath(USED_CARS_PATH);
    await page.getByRole('button', {name: t('research.brand')}).click();
  },
  'of-model': async context => {
    const {brandId, modelId} = await fetchListing(context);
    await context.app.openPath(`/used/car/${brandId}/${modelId}`);
  },
  'of-unknown-model': ({app}) => app.openPath('/used/car/unknown/unknown'),
  detail: createDetailScene(),
  'detail-scrolled': async context => {
    await createDetailScene()(context);
    await context.app.scrollDown(600);
  },
  'detail-offline': async context => {
    await createDetailScene()(context);
    await context.app.goOffline();
  },
  'detail-sold': createDetailScene({status: 'sold'}),
  'detail-expired': createDetailScene({status: 'expired'}),
  'detail-owner': createDetailScene({isOwner: true}),
  'detail-rejected': createDetailScene({
    isOwner: true,
    status: 'rejected',
    postedAt: null,
    rejectionReason: 'The photos do not show the vehicle clearly.',
  }),
  'detail-report': async context => {
    const {page, app, t} = context;
    await app.signIn(testPhoneNumbers.editor);
    await createDetailScene()(context);
    await page.getByRole('button', {name: t('reports.report')}).click();
  },
  'detail-loading': async context => {
    await context.app.stallRequests(DETAIL_PATH_PATTERN);
    await context.app.openPath(`/l/${(await fetchListing(context)).id}`);
  },
  'detail-error': async context => {
    await context.app.failRequests(DETAIL_PATH_PATTERN);
    await context.app.openPath(`/l/${(await fetchListing(context)).id}`);
  },
  'detail-removed': ({app}) => app.openPath('/l/removed'),
  gallery: async context =>
    context.app.openPath(`/l/${(await fetchListing(context)).id}/photos`),
  'gallery-removed': ({app}) => app.openPath('/l/removed/photos'),
};

async function fetchListing({app}: SceneContext): Promise<Listing> {
  const {items} = await app.fetchJson<{items: [{id: string}]}>(
    '/listings?vehicleType=car&limit=1',
  );
  return app.fetchJson(`/listings/${items[0].id}`);
}

function createDetailScene(overrides: Partial<Listing> = {}): Scene {
  return async context => {
    const listing = {...(await fetchListing(context)), ...overrides};
    await context.app.stubResponse(DETAIL_PATH_PATTERN, listing);
    await context.app.openPath(`/l/${listing.id}`);
    await context.page.getByText(listing.description).waitFor();
  };
}
