import {screen} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {buildFormValues} from '../../factories/listingForm';
import {buildListingDetail} from '../../factories/listings';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

export const DRAFT_ID = '0b6f7f0e-6a53-4c0e-9a55-3f5d1c7b9e11';

/** Uploads receive the URLs `/media/listings/1.jpg`, `2.jpg` and so on. */
export function startSellApi(routes = {}) {
  let uploadCount = 0;
  return startFakeApi({
    'GET /brands': buildPage([{id: 'hyundai', name: 'Hyundai'}]),
    'POST /media': () => ({url: `/media/listings/${++uploadCount}.jpg`}),
    'POST /listings': buildListingDetail({status: 'pending'}),
    ...routes,
  });
}

/** Opens Sell on a stored draft whose first step is complete. */
export async function renderPhotosStep({
  routes = {},
  device = createSignedInDevice(),
} = {}) {
  const draft = {id: DRAFT_ID, step: 'photos', values: buildFormValues()};
  device.keyValueStorage.items.set(
    'persist:sellDraft',
    JSON.stringify({draft: JSON.stringify(draft)}),
  );
  const api = await startSellApi(routes);
  await renderApp({api, device, path: 'sell'});
  await screen.findByText('Step 2 of 2 · Photos');
  return {api, device};
}

export function listStoredPhotos({fileSystem}) {
  return [...fileSystem.files.keys()].filter(filePath =>
    filePath.startsWith(fileSystem.documentDirectory),
  );
}
