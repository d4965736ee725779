import type {AppDriver} from '../../../dev/automation/createAppDriver';
import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {Scenes} from '../Scene';

type SceneTools = Parameters<Scenes[string]>[0];

const FORM_PATH = '/book-test-drive';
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

async function fillForm({app, page, t}: SceneTools): Promise<void> {
  const choices = new URLSearchParams(await fetchChoices(app));
  const randomDigits = String(Math.random()).slice(2, 10);
  await app.openPath(`${FORM_PATH}?${choices}`);
  await page.getByRole('button', {name: t('bookings.date')}).click();
  await page
    .getByRole('button', {name: t('common.select'), exact: true})
    .click();
  await page.getByText(t('bookings.slots.morning.name')).click();
  await page.getByLabel(t('bookings.form.name')).fill('Ravi Menon');
  await page.getByLabel(t('bookings.form.phone')).fill(`98${randomDigits}`);
}

function submitForm({page, t}: SceneTools): Promise<void> {
  return page.getByRole('button', {name: t('bookings.form.submit')}).click();
}

async function openDealerPicker(tools: SceneTools): Promise<void> {
  const {app, page, t} = tools;
  const {modelId} = await fetchChoices(app);
  await app.openPath(`${FORM_PATH}?modelId=${modelId}`);
  await page.getByRole('button', {name: t('bookings.form.dealer')}).click();
  await chooseCity(tools, 'Mumbai');
}

async function chooseCity(
  {page, t}: SceneTools,
  cityName: string,
): Promise<void> {
  await page.getByPlaceholder(t('home.searchCity')).fill(cityName);
  await page.getByRole('dialog').getByRole('radio').first().click();
}

async function openMyBookings({app}: SceneTools): Promise<void> {
  await app.signIn(testPhoneNumbers.buyer);
  await app.openPath('/my-bookings');
}

export const scenes: Scenes = {
  'form-empty': ({app}) => app.openPath(FORM_PATH),
  'form-filled': fillForm,
  'form-invalid': async tools => {
    await tools.app.openPath(FORM_PATH);
    await submitForm(tools);
  },
  'form-offline': async tools => {
    await fillForm(tools);
    await tools.app.goOffline();
  },
  'model-picker': async ({app, page, t}) => {
    await app.openPath(FORM_PATH);
    await page
      .getByRole('button', {name: t('bookings.form.model'), exact: true})
      .click();
  },
  'dealer-picker': openDealerPicker,
  'nearest-city': async tools => {
    await openDealerPicker(tools);
    await tools.page
      .getByRole('dialog')
      .getByRole('button', {name: '·'})
      .click();
    await chooseCity(tools, 'Kolhapur');
  },
  'limit-reached': async tools => {
    await tools.page.route(/\/bookings$/, route =>
      route.fulfill({status: 409, json: {errorCode: 'BOOKING_LIMIT_REACHED'}}),
    );
    await fillForm(tools);
    await submitForm(tools);
  },
  confirmation: async tools => {
    await fillForm(tools);
    await submitForm(tools);
  },
  list: openMyBookings,
  'list-cancel': async tools => {
    const {page, t} = tools;
    await openMyBookings(tools);
    await page
      .getByRole('button', {name: t('common.cancel')})
      .first()
      .click();
  },
  'list-empty': ({app}) => app.openPath('/my-bookings'),
  'list-loading': async tools => {
    await tools.app.stallRequests(LOOKUP_PATH);
    await openMyBookings(tools);
  },
  'list-error': async tools => {
    await tools.app.failRequests(LOOKUP_PATH);
    await openMyBookings(tools);
  },
};
