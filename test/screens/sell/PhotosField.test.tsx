import {screen, waitFor} from '@testing-library/react-native';
import {addPhotos, pressButton} from '../../support/sellForm';
import {createErrorResponse} from '../../support/startFakeApi';
import {listStoredPhotos, renderPhotosStep} from './renderSell';

async function publishAndGetPhotoUrls(api) {
  await pressButton('Publish');
  await screen.findByText('Sent for review');
  return api.getRequests('POST /listings')[0].body.photoUrls;
}

test('lowers the quality until a photo fits 500 KB at 1600 px', async () => {
  const {device} = await renderPhotosStep();
  device.photoResizer.setSizeFunction(({quality}) => quality * 10_000);

  await addPhotos();

  expect(device.photoResizer.requests).toMatchObject(
    [80, 65, 50].map(quality => ({quality, maxEdgePixels: 1600})),
  );
});

test('requires a photo', async () => {
  await renderPhotosStep();

  await pressButton('Publish');

  expect(await screen.findByText('Add at least one photo')).toBeVisible();
});

test('takes no more than ten photos', async () => {
  const {device} = await renderPhotosStep();
  device.photoPicker.setSelectionCount(7);
  await addPhotos(7);

  await addPhotos(10);

  expect(device.photoPicker.requestedMaxCounts).toEqual([10, 3]);
  expect(screen.queryByRole('button', {name: 'Add photos'})).toBeNull();
});

test('shows progress during an upload', async () => {
  await renderPhotosStep({
    routes: {'POST /media': () => new Promise(() => {})},
  });

  await addPhotos();

  expect(await screen.findByLabelText('Uploading photo 1')).toBeVisible();
});

test('retries only the photo that failed', async () => {
  const responses = [
    {url: '/media/listings/front.jpg'},
    createErrorResponse(503, 'SERVICE_UNAVAILABLE'),
    {url: '/media/listings/rear.jpg'},
  ];
  const {api, device} = await renderPhotosStep({
    routes: {'POST /media': () => responses.shift()},
  });
  device.photoPicker.setSelectionCount(2);
  await addPhotos(2);

  await pressButton('Retry photo 2');

  expect(await publishAndGetPhotoUrls(api)).toEqual([
    '/media/listings/front.jpg',
    '/media/listings/rear.jpg',
  ]);
});

test('does not publish while a photo cannot be uploaded', async () => {
  const {api} = await renderPhotosStep({
    routes: {'POST /media': createErrorResponse(413, 'PAYLOAD_TOO_LARGE')},
  });
  await addPhotos();
  await screen.findByLabelText('Retry photo 1');

  await pressButton('Publish');

  await waitFor(() => expect(api.getRequests('POST /media')).toHaveLength(2));
  expect(await screen.findByText(/This file is too large/)).toBeVisible();
  expect(api.getRequests('POST /listings')).toHaveLength(0);
});

test('publishes the chosen cover first', async () => {
  const {api, device} = await renderPhotosStep();
  device.photoPicker.setSelectionCount(2);
  await addPhotos(2);

  await pressButton('Photo 2');
  await pressButton('Make cover');

  expect(await publishAndGetPhotoUrls(api)).toEqual([
    '/media/listings/2.jpg',
    '/media/listings/1.jpg',
  ]);
});

test('removing a photo deletes its file', async () => {
  const {device} = await renderPhotosStep();
  await addPhotos();

  await pressButton('Remove photo 1');

  await waitFor(() => expect(listStoredPhotos(device)).toEqual([]));
});

test('removing a photo ends its stalled upload, so that the next one starts', async () => {
  const responses = [new Promise(() => {}), {url: '/media/listings/rear.jpg'}];
  const {api, device} = await renderPhotosStep({
    routes: {'POST /media': () => responses.shift()},
  });
  device.photoPicker.setSelectionCount(2);
  await addPhotos(2);
  await waitFor(() => expect(api.getRequests('POST /media')).toHaveLength(1));

  await pressButton('Remove photo 1');

  expect(await publishAndGetPhotoUrls(api)).toEqual([
    '/media/listings/rear.jpg',
  ]);
});

test('explains a refused camera permission', async () => {
  const {device} = await renderPhotosStep();
  device.photoPicker.setFailure('denied');

  await pressButton('Add photos');
  await pressButton('Take a photo');

  expect(await screen.findByText(/use the camera in Settings/)).toBeTruthy();
});

test('explains a photo that cannot be stored', async () => {
  const {device} = await renderPhotosStep();
  device.fileSystem.setFreeBytes(0);

  await pressButton('Add photos');
  await pressButton('Choose from gallery');

  expect(await screen.findByText(/free up some space/)).toBeTruthy();
});
