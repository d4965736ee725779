import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {Page, Schemas} from '../../../src/api/apiTypes';
import {pressButton} from '../pressButton';
import type {SceneContext, Scenes} from '../Scene';

export const scenes: Scenes = {
  'details-empty': ({app}) => app.openPath('/sell'),
  'details-filled': fillDetails,
  'details-invalid': async context => {
    await context.app.openPath('/sell');
    await context.page.getByLabel(context.t('sell.fields.year')).fill('2050');
    await pressButton(context, context.t('sell.next'));
  },
  'details-brands': async ({app, page, t}) => {
    await app.openPath('/sell');
    await page.getByLabel(t('sell.fields.brand')).click();
  },
  'details-typed-names': async context => {
    const {app, t} = context;
    await app.failRequests('/brands');
    await app.openPath('/sell');
    await selectOption(context, t('sell.fields.brand'), t('sell.other'));
  },
  'details-offline': async ({app}) => {
    await app.goOffline();
    await app.openPath('/sell');
  },
  'photos-missing': async context => {
    await openPhotosStep(context);
    await pressButton(context, context.t('sell.publish'));
  },
  'photos-source': async context => {
    await openPhotosStep(context);
    await pressButton(context, context.t('sell.photos.add'));
  },
  'photos-actions': async context => {
    await addPhotos(context);
    const label = context.t('sell.photos.photoLabel', {position: 2});
    await pressButton(context, label);
  },
  'photos-failed': async context => {
    await context.app.signIn(testPhoneNumbers.buyer);
    await context.app.failRequests('/media');
    await addPhotos(context);
  },
  'photos-uploading': async context => {
    await context.app.signIn(testPhoneNumbers.buyer);
    await context.app.stallRequests('/media');
    await addPhotos(context);
  },
  'photos-offline': async context => {
    await addPhotos(context);
    await context.app.goOffline();
    await context.app.scrollDown(1000);
  },
  'photos-sign-in': async context => {
    await addPhotos(context);
    await pressButton(context, context.t('sell.publish'));
  },
  published: async context => {
    await context.app.signIn(testPhoneNumbers.dealer);
    await addPhotos(context);
    await pressButton(context, context.t('sell.publish'));
    await context.page.getByText(context.t('sell.published.title')).waitFor();
  },
};

async function selectOption(
  {page}: SceneContext,
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  await page.getByLabel(fieldLabel, {exact: true}).click();
  await page.getByText(optionLabel, {exact: true}).last().click();
}

export async function fillDetails(context: SceneContext): Promise<void> {
  const {app, page, t} = context;
  await app.openPath('/sell');
  await selectOption(context, t('sell.fields.brand'), 'Hyundai');
  await selectOption(context, t('sell.fields.model'), 'Creta');
  await selectOption(context, t('sell.fields.variant'), 'S (O) IVT');
  await page.getByLabel(t('sell.fields.year')).fill('2022');
  await page.getByLabel(t('sell.fields.kmDriven')).fill('42000');
  await page.getByLabel(t('sell.fields.price')).fill('1285000');
  await page.getByRole('radio', {name: t('vehicle.ownerOrdinal.1')}).click();
  await pressButton(context, t('sell.fields.city'));
  await page
    .getByRole('radio', {name: /Mumbai|मुंबई/})
    .first()
    .click();
}

async function openPhotosStep(context: SceneContext): Promise<void> {
  await fillDetails(context);
  await pressButton(context, context.t('sell.next'));
}

async function addPhotos(context: SceneContext): Promise<void> {
  const {page, t} = context;
  await openPhotosStep(context);
  await pressButton(context, t('sell.photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(context, t('sell.photos.gallery.action'));
  await (await fileChooser).setFiles(await downloadSamplePhotos(context));
  await page.getByLabel(t('sell.photos.removeLabel', {position: 3})).waitFor();
}

async function downloadSamplePhotos({
  app,
  page,
}: SceneContext): Promise<
  Array<{name: string; mimeType: string; buffer: Buffer}>
> {
  const {items} = await app.fetchJson<Page<Schemas['ListingSummary']>>(
    '/listings?vehicleType=car&limit=3',
  );
  const {shareUrl} = await app.fetchJson<Schemas['ListingDetail']>(
    `/listings/${items[0]?.id}`,
  );
  return Promise.all(
    items.map(async ({id, coverUrl}) => {
      const response = await page.request.get(new URL(coverUrl, shareUrl).href);
      return {
        name: `${id}.jpg`,
        mimeType: 'image/jpeg',
        buffer: await response.body(),
      };
    }),
  );
}
