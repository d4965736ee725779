import type {AppDriver} from '../../../dev/automation/createAppDriver';
import type {Scenes} from '../Scene';

const MODEL_PATH = /^\/models\/./;

async function openFirstModel(
  app: AppDriver,
  query: string,
  suffix = '',
): Promise<void> {
  const {items} = await app.fetchJson<{items: {id: string}[]}>(
    `/models?${query}`,
  );
  await app.openPath(`/m/${items[0]?.id}${suffix}`);
}

export const scenes: Scenes = {
  'new-cars': ({app}) => app.openPath('/research'),
  'new-bikes': ({app}) => app.openPath('/research?segment=newBikes'),
  filtered: ({app}) =>
    app.openPath(
      '/research?segment=newCars&bodyType=suv&priceBandId=1000000-1500000',
    ),
  'brand-sheet': async ({app, page, t}) => {
    await app.openPath('/research');
    await page
      .getByRole('button', {name: t('research.brand'), exact: true})
      .click();
    await page.getByRole('checkbox', {name: 'Tata'}).click();
  },
  loading: async ({app}) => {
    await app.stallRequests('/models');
    await app.openPath('/research');
  },
  empty: ({app}) =>
    app.openPath(
      '/research?segment=newCars&bodyType=hatchback&priceBandId=2500000-',
    ),
  'empty-catalogue': async ({app}) => {
    await app.stubResponse('/models', {items: [], nextCursor: null});
    await app.openPath('/research');
  },
  error: async ({app}) => {
    await app.failRequests('/models');
    await app.openPath('/research');
  },
  offline: async ({app, page}) => {
    await app.openPath('/research');
    await page.getByText('Creta').first().waitFor();
    await app.goOffline();
  },
  'offline-uncached': async ({app}) => {
    await app.goOffline();
    await app.openPath('/research');
  },
  model: ({app}) => openFirstModel(app, 'vehicleType=car'),
  'model-variants': async ({app, page, t}) => {
    await openFirstModel(app, 'vehicleType=car');
    await page.getByText(t('model.verdict')).waitFor();
    await app.scrollDown(950);
  },
  'model-end': async ({app, page, t}) => {
    await openFirstModel(app, 'vehicleType=car');
    await page.getByText(t('model.verdict')).waitFor();
    await app.scrollDown(9000);
    // The latest reviews load on scroll and lengthen the page.
    await page.getByText(t('reports.report')).first().waitFor();
    await app.scrollDown(9000);
  },
  'model-electric-bike': ({app}) =>
    openFirstModel(app, 'vehicleType=bike&fuel=electric&status=launched'),
  'model-upcoming': ({app}) => openFirstModel(app, 'status=upcoming'),
  'model-discontinued': ({app}) => openFirstModel(app, 'status=discontinued'),
  'model-offline': async ({app, page, t}) => {
    await openFirstModel(app, 'vehicleType=car');
    await page.getByText(t('model.verdict')).waitFor();
    await app.goOffline();
  },
  'model-loading': async ({app}) => {
    await app.stallRequests(MODEL_PATH);
    await openFirstModel(app, '');
  },
  'model-error': async ({app}) => {
    await app.failRequests(MODEL_PATH);
    await openFirstModel(app, '');
  },
  'model-not-found': ({app}) => app.openPath('/m/unknown'),
  gallery: ({app}) =>
    openFirstModel(app, 'vehicleType=car', '/photos?photoIndex=5'),
  'gallery-loading': async ({app}) => {
    await app.stallRequests(MODEL_PATH);
    await openFirstModel(app, '', '/photos');
  },
  'gallery-empty': async ({app}) => {
    await app.stubResponse(MODEL_PATH, {
      brandName: 'Hyundai',
      name: 'Creta',
      photos: [],
    });
    await openFirstModel(app, '', '/photos');
  },
  'gallery-error': async ({app}) => {
    await app.failRequests(MODEL_PATH);
    await openFirstModel(app, '', '/photos');
  },
  'gallery-offline': async ({app, page, t}) => {
    await app.failRequests(/^\/media\//);
    await openFirstModel(app, '', '/photos');
    await page.getByLabel(t('gallery.share')).waitFor();
    await app.goOffline();
  },
};
