import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {Image} from 'react-native';
import {buildModelDetail} from '../../factories/catalogue';
import {renderApp} from '../../support/renderApp';
import {FakeResponse, startFakeApi} from '../../support/startFakeApi';

async function shareSecondPhoto(routes: object) {
  const model = buildModelDetail();
  model.photos[1].credit = 'A. Rao';
  const api = await startFakeApi({'GET /models/creta': model, ...routes});
  const {device} = await renderApp({api, path: 'm/creta/photos'});
  await userEvent.press(
    await screen.findByRole('button', {name: 'Show photo 2'}),
  );
  await userEvent.press(screen.getByRole('button', {name: 'Share'}));
  return device;
}

test("sends the photo's credit with a share", async () => {
  const device = await shareSecondPhoto({
    'GET /media/editorial/creta-white.jpg': new FakeResponse(
      200,
      Buffer.from('jpeg'),
    ),
  });

  await waitFor(() =>
    expect(device.shareSheet.sharedFiles).toMatchObject([
      {message: 'Hyundai Creta · Photo: A. Rao'},
    ]),
  );
});

test('shares nothing when the download fails', async () => {
  const device = await shareSecondPhoto({});

  expect(
    await screen.findByText(/Couldn't share this photo/),
  ).toBeOnTheScreen();
  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test.each([
  ['has no photos', {'GET /models/creta': buildModelDetail({photos: []})}],
  ['was removed', {}],
])('says that there are no photos if the model %s', async (_title, routes) => {
  await renderApp({api: await startFakeApi(routes), path: 'm/creta/photos'});

  expect(await screen.findByText('No photos')).toBeOnTheScreen();
});

test('loads a failed photo again on Retry', async () => {
  const api = await startFakeApi({'GET /models/creta': buildModelDetail()});
  await renderApp({api, path: 'm/creta/photos'});
  await screen.findByLabelText(/^Photo 1 of/);
  screen.UNSAFE_getAllByType(Image).forEach(image => fireEvent(image, 'error'));

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByLabelText(/^Photo 1 of/)).toBeOnTheScreen();
});
