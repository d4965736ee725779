import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createAppStore} from '../../../src/store/createAppStore';
import {signedOut} from '../../../src/store/sessionSlice';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {addPhotos, pressButton, typeText} from '../../support/sellForm';
import {createErrorResponse} from '../../support/startFakeApi';
import {listStoredPhotos, renderPhotosStep, startSellApi} from './renderSell';

function readStoredDraft({keyValueStorage}) {
  const {draft} = JSON.parse(keyValueStorage.items.get('persist:sellDraft'));
  return JSON.parse(draft);
}

async function waitUntilDraftIsDeleted(device) {
  await waitFor(() => expect(listStoredPhotos(device)).toEqual([]));
  expect(readStoredDraft(device)).toBeNull();
}

test('keeps unfinished input across a restart', async () => {
  const api = await startSellApi();
  const {device} = await renderApp({api, path: 'sell'});
  await typeText('Year', '20');
  await closeApp();

  await renderApp({api, device, path: 'sell'});

  expect(await screen.findByDisplayValue('20')).toBeVisible();
});

test('publishes a restored draft after the cache is cleared and the container moves', async () => {
  const {api, device} = await renderPhotosStep({device: createFakeDevice()});
  await addPhotos();
  await closeApp();
  device.fileSystem.clearCacheDirectory();
  device.fileSystem.moveDocumentDirectory();
  createSignedInDevice(undefined, device);
  await renderApp({api, device, path: 'sell'});

  await pressButton('Publish');

  expect(await screen.findByText('Sent for review')).toBeVisible();
});

test('is written to storage before the camera opens', async () => {
  const {device} = await renderPhotosStep();
  const storedDescriptions = [];
  device.photoPicker.takePhoto = async () => {
    storedDescriptions.push(readStoredDraft(device).values.description);
    return {status: 'cancelled'};
  };
  await pressButton('Add photos');
  const cameraButton = await screen.findByRole('button', {
    name: 'Take a photo',
  });

  // With no await between these, only a flush can write the text in time.
  fireEvent.changeText(screen.getByLabelText(/^Description/), 'New tyres');
  fireEvent.press(cameraButton);

  await waitFor(() => expect(storedDescriptions).toEqual(['New tyres']));
});

test('is deleted with its files on publish', async () => {
  const {device} = await renderPhotosStep();
  await addPhotos();

  await pressButton('Publish');

  await waitUntilDraftIsDeleted(device);
});

test('is deleted with its files on discard', async () => {
  const {device} = await renderPhotosStep();
  await addPhotos();

  await pressButton('Discard draft');
  await pressButton('Discard');

  await waitUntilDraftIsDeleted(device);
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('');
});

test('is deleted with its files on sign-out, also while Sell is not open', async () => {
  const {api, device} = await renderPhotosStep();
  await addPhotos();
  await closeApp();
  const {store} = createAppStore(device, api.url);
  await waitFor(() => expect(store.getState().sellDraft.draft).not.toBeNull());

  store.dispatch(signedOut());

  await waitUntilDraftIsDeleted(device);
});

test('is kept when the session expires', async () => {
  const unauthenticated = createErrorResponse(401, 'UNAUTHENTICATED');
  const {device} = await renderPhotosStep({
    routes: {
      'POST /listings': unauthenticated,
      'POST /auth/refresh': unauthenticated,
    },
  });
  await addPhotos();

  await pressButton('Publish');

  await screen.findByLabelText('Your mobile number');
  await closeApp();
  expect(readStoredDraft(device).values.photos).toHaveLength(1);
  expect(listStoredPhotos(device)).toHaveLength(1);
});
