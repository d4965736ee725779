import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {Page, Schemas} from '../../../src/api/apiTypes';
import {pressButton} from '../pressButton';
import type {SceneContext, Scenes} from '../Scene';

const DETAIL_PATH_PATTERN = /^\/listings\/[0-9a-f-]{36}$/;

export const scenes: Scenes = {
  list: openMyListings,
  scrolled: async context => {
    await openMyListings(context);
    await context.page
      .getByText(context.t('vehicle.listingStatus.expired'))
      .first()
      .scrollIntoViewIfNeeded();
  },
  'signed-out': ({app}) => app.openPath('/my-listings'),
  loading: async ({app}) => {
    await app.signIn(testPhoneNumbers.seller);
    await app.stallRequests('/me/listings');
    await app.openPath('/my-listings');
  },
  empty: async ({app}) => {
    await app.signIn(testPhoneNumbers.seller);
    await app.stubResponse('/me/listings', {items: [], nextCursor: null});
    await app.openPath('/my-listings');
  },
  error: async ({app}) => {
    await app.signIn(testPhoneNumbers.seller);
    await app.failRequests('/me/listings');
    await app.openPath('/my-listings');
  },
  offline: async context => {
    await openMyListings(context);
    await context.app.goOffline();
  },
  enquiries: async context => {
    await openMyListings(context);
    await context.page
      .getByText(context.t('sell.mine.enquiries', {count: 2}))
      .first()
      .click();
  },
  'mark-sold': context => startListingAction(context, 'markSold'),
  delete: context => startListingAction(context, 'delete'),
  edit: context => openEditForm(context),
  'edit-loading': async context => {
    await context.app.stallRequests(DETAIL_PATH_PATTERN);
    await openEditForm(context);
  },
  'edit-error': async context => {
    await context.app.failRequests(DETAIL_PATH_PATTERN);
    await openEditForm(context);
  },
  'edit-unavailable': async ({app}) => {
    await app.signIn(testPhoneNumbers.seller);
    await app.openPath('/my-listings/removed/edit');
  },
  'edit-offline': async context => {
    await openEditForm(context);
    await context.page
      .getByRole('button', {name: context.t('sell.next')})
      .waitFor();
    await context.app.goOffline();
    await context.page
      .getByText(context.t('common.offline'), {exact: true})
      .filter({visible: true})
      .first()
      .waitFor();
  },
  'edit-warning': async context => {
    const {page, t} = context;
    await openEditForm(context);
    await pressButton(context, t('sell.next'));
    await page.getByLabel(t('sell.fields.description')).fill('New tyres');
    await pressButton(context, t('sell.edit.save'));
  },
};

async function openMyListings({app, page, t}: SceneContext): Promise<void> {
  await app.signIn(testPhoneNumbers.seller);
  await app.openPath('/my-listings');
  await page.getByLabel(t('sell.mine.actions.delete')).first().waitFor();
}

async function startListingAction(
  context: SceneContext,
  action: 'markSold' | 'delete',
): Promise<void> {
  await openMyListings(context);
  await pressButton(context, context.t(`sell.mine.actions.${action}`));
}

/** Opens the form of the seller's rejected listing. */
async function openEditForm({app, page}: SceneContext): Promise<void> {
  await app.signIn(testPhoneNumbers.seller);
  const response = page.waitForResponse(/\/me\/listings/);
  await app.openPath('/my-listings');
  const {items}: Page<Schemas['OwnListing']> = await (await response).json();
  const listing = items.find(({status}) => status === 'rejected');
  await app.openPath(`/my-listings/${listing?.id}/edit`);
}
