import type {AppDriver} from '../../../dev/automation/createAppDriver';
import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {SceneContext, Scenes} from '../Scene';

const FORM_PATH = '/book-test-drive';
const RECORD_PATH = /^\/(models|dealers)\/./;
const LOOKUP_PATH = '/bookings/lookup';

async function fetchChoices(
  app: AppDriver,
): Promise<Record<'modelId' | 'variantId' | 'dealerId', string>> {
  const models = await app.fetchJson<{items: {id: string}[]}>(
    '/models?vehicleType=car&status=launched',
  );
  const model = await app.fetchJson<{
    id: string;
    brandId: string;
    variants: {id: string}[];
  }>(`/models/${models.items[0]?.id}`);
  const dealers = await app.fetchJson<{items: {id: string}[]}>(
    `/dealers?city=mumbai&brandId=${model.brandId}`,
  );
  return {
    modelId: model.id,
    variantId: model.variants[0]?.id ?? '',
    dealerId: dealers.items[0]?.id ?? '',
  };
}

async function openPrefilledForm(app: AppDriver): Promise<void> {
  const choices = new URLSearchParams(await fetchChoices(app));
  await app.openPath(`${FORM_PATH}?${choices}`);
}

async function fillForm({app, page, t}: SceneContext): Promise<void> {
  const randomDigits = String(Math.random()).slice(2, 10);
  await openPrefilledForm(app);
  await page.getByRole('button', {name: t('bookings.date')}).click();
  await page
    .getByRole('button', {name: t('common.select'), exact: true})
    .click();
  await page.getByText(t('bookings.slots.morning.name')).click();
  await page.getByLabel(t('bookings.form.name')).fill('Ravi Menon');
  await page.getByLabel(t('bookings.form.phone')).fill(`98${randomDigits}`);
}

function submitForm({page, t}: SceneContext): Promise<void> {
  return page.getByRole('button', {name: t('bookings.form.submit')}).click();
}

async function openDealerPicker(context: SceneContext): Promise<void> {
  const {app, page, t} = context;
  const {modelId} = await fetchChoices(app);
  await app.openPath(`${FORM_PATH}?modelId=${modelId}`);
  await page.getByRole('button', {name: t('bookings.form.dealer')}).click();
  await chooseCity(context, 'Mumbai');
}

async function chooseCity(
  {page, t}: SceneContext,
  cityName: string,
): Promise<void> {
  await page.getByPlaceholder(t('home.searchCity')).fill(cityName);
  await page.getByRole('dialog').getByRole('radio').first().click();
}

async function openMyBookings({app}: SceneContext): Promise<void> {
  await app.signIn(testPhoneNumbers.buyer);
  await app.openPath('/my-bookings');
}

export const scenes: Scenes = {
  'form-empty': ({app}) => app.openPath(FORM_PATH),
  'form-filled': fillForm,
  'form-invalid': async context => {
    await context.app.openPath(FORM_PATH);
    await submitForm(context);
  },
  'form-loading': async ({app}) => {
    await app.stallRequests(RECORD_PATH);
    await openPrefilledForm(app);
  },
  'form-error': async ({app}) => {
    await app.failRequests(RECORD_PATH);
    await openPrefilledForm(app);
  },
  'form-offline': async context => {
    await fillForm(context);
    await context.app.goOffline();
  },
  'model-picker': async ({app, page, t}) => {
    await app.openPath(FORM_PATH);
    await page
      .getByRole('button', {name: t('bookings.form.model'), exact: true})
      .click();
  },
  'dealer-picker': openDealerPicker,
  'dealer-picker-error': async context => {
    await context.app.failRequests('/dealers');
    await openDealerPicker(context);
  },
  'nearest-city': async context => {
    await openDealerPicker(context);
    await context.page
      .getByRole('dialog')
      .getByRole('button', {name: '·'})
      .click();
    await chooseCity(context, 'Kolhapur');
  },
  'limit-reached': async context => {
    await context.page.route(/\/bookings$/, route =>
      route.fulfill({status: 409, json: {errorCode: 'BOOKING_LIMIT_REACHED'}}),
    );
    await fillForm(context);
    await submitForm(context);
  },
  confirmation: async context => {
    await fillForm(context);
    await submitForm(context);
  },
  list: openMyBookings,
  'list-cancel': async context => {
    const {page, t} = context;
    await openMyBookings(context);
    await page
      .getByRole('button', {name: t('common.cancel')})
      .first()
      .click();
  },
  'list-offline': async context => {
    const {app, page, t} = context;
    await openMyBookings(context);
    await page
      .getByRole('button', {name: t('common.cancel')})
      .first()
      .waitFor();
    await app.goOffline();
  },
  'list-empty': ({app}) => app.openPath('/my-bookings'),
  'list-loading': async context => {
    await context.app.stallRequests(LOOKUP_PATH);
    await openMyBookings(context);
  },
  'list-error': async context => {
    await context.app.failRequests(LOOKUP_PATH);
    await openMyBookings(context);
  },
};
