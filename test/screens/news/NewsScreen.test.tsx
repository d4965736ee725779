import {screen, userEvent} from '@testing-library/react-native';
import {MAX_LIBRARY_BYTES} from '../../../src/store/librarySlice';
import {
  buildArticleDetail,
  buildArticleSummary,
} from '../../factories/articles';
import {buildPage} from '../../factories/catalogue';
import {buildLibraryEntry, storeLibrary} from '../../factories/library';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {readSavedPage} from '../../support/readSavedPage';
import {closeApp, renderApp} from '../../support/renderApp';
import {setWindowSize} from '../../support/setWindowSize';
import {startFakeApi} from '../../support/startFakeApi';

const fog = buildArticleSummary();
const thar = buildArticleSummary({id: 'thar', title: 'Thar road test'});

async function openNews(routes = {}, device = createFakeDevice()) {
  device.fileSystem.setFetch(async () => new Response('image'));
  const api = await startFakeApi({
    'GET /articles': buildPage([fog]),
    'GET /articles/fog': buildArticleDetail(),
    ...routes,
  });
  await renderApp({api, path: 'news', device});
  await screen.findByText(fog.title);
  return {api, device};
}

function pressSave() {
  return userEvent.press(
    screen.getByRole('button', {name: 'Save for offline'}),
  );
}

test('lists the kind of the chosen tab', async () => {
  await openNews({
    'GET /articles': ({query}) =>
      buildPage(query.kind === 'review' ? [thar] : [fog]),
  });

  await userEvent.press(screen.getByRole('tab', {name: 'Reviews'}));

  expect(await screen.findByText(thar.title)).toBeOnTheScreen();
  expect(screen.queryByText(fog.title)).not.toBeOnTheScreen();
});

test('appends the next page', async () => {
  await openNews({
    'GET /articles': ({query}) =>
      query.cursor ? buildPage([thar]) : buildPage([fog], 'next'),
  });

  expect(await screen.findByText(thar.title)).toBeOnTheScreen();
});

test('opens the first article beside the list on a tablet', async () => {
  setWindowSize(1280, 800);

  await openNews();

  expect(await screen.findByTestId('web-view')).toHaveProp(
    'accessibilityLabel',
    fog.title,
  );
});

test('opens a saved article offline after the documents directory has moved', async () => {
  const {api, device} = await openNews();
  await pressSave();
  await screen.findByText('Saved to your Offline Library');
  await closeApp();
  api.setReachable(false);
  device.fileSystem.moveDocumentDirectory();

  await renderApp({api, path: 'a/fog', device});

  const {html, images} = await readSavedPage(device);
  expect(html).toContain('Use low beams.');
  expect(images).toHaveLength(3);
});

test('deletes the files when the toggle is turned off', async () => {
  const device = createFakeDevice();
  await storeLibrary(device, [buildLibraryEntry({id: fog.id})]);
  await openNews({}, device);

  await userEvent.press(
    screen.getByRole('button', {name: 'Remove from Offline Library'}),
  );

  await screen.findByText('Removed from your Offline Library');
  expect(device.fileSystem.files.size).toBe(0);
});

test('reports a failed save and leaves the toggle off', async () => {
  const {device} = await openNews();
  device.fileSystem.setFreeBytes(0);

  await pressSave();

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save for offline'})).toBeEnabled();
});

test('explains that saving needs a connection', async () => {
  const {api, device} = await openNews();
  await closeApp();
  api.setReachable(false);
  await renderApp({api, path: 'news', device});
  await screen.findByText('Offline');

  await pressSave();

  expect(
    await screen.findByText('Connect to the internet to save this story.'),
  ).toBeOnTheScreen();
});

test('offers to free space when the library is full', async () => {
  const device = createFakeDevice();
  await storeLibrary(device, [
    buildLibraryEntry({sizeBytes: MAX_LIBRARY_BYTES}),
  ]);
  await openNews({}, device);
  await pressSave();

  await userEvent.press(
    await screen.findByRole('button', {name: 'Free space'}),
  );

  expect(await screen.findByText('200 MB of 200 MB')).toBeOnTheScreen();
});
