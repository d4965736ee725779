import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  buildLibraryEntry,
  listLibraryDirectories,
  storeLibrary,
} from '../../factories/library';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {renderApp} from '../../support/renderApp';
import {setWindowSize} from '../../support/setWindowSize';
import {startFakeApi} from '../../support/startFakeApi';

const article = buildLibraryEntry();
const brochure = buildLibraryEntry({
  type: 'brochure',
  id: 'creta',
  title: 'Hyundai Creta',
  sizeBytes: 2 * 1024 * 1024,
});

async function createDeviceWithEntries() {
  const device = createFakeDevice();
  await storeLibrary(device, [article, brochure]);
  return device;
}

async function openLibrary(device) {
  await renderApp({api: await startFakeApi(), path: 'library', device});
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('lists articles and brochures with their sizes and the total', async () => {
  await openLibrary(await createDeviceWithEntries());

  expect(await screen.findByText('Story · 320 KB')).toBeOnTheScreen();
  expect(screen.getByText('Brochure · 2 MB')).toBeOnTheScreen();
  expect(screen.getByText('2.3 MB of 200 MB')).toBeOnTheScreen();
});

test('deletes one item and its files after confirmation', async () => {
  const device = await createDeviceWithEntries();
  await openLibrary(device);
  await pressButton('Delete Hyundai Creta');

  await pressButton('Delete');

  expect(screen.queryByText('Hyundai Creta')).not.toBeOnTheScreen();
  expect(await listLibraryDirectories(device)).toEqual([article.directoryName]);
});

test('deletes everything with Delete all', async () => {
  const device = await createDeviceWithEntries();
  await openLibrary(device);
  await userEvent.press(await screen.findByText('Delete all'));

  await pressButton('Delete');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  expect(await listLibraryDirectories(device)).toEqual([]);
});

test('opens a brochure in the second pane on a tablet', async () => {
  setWindowSize(1280, 800);
  await openLibrary(await createDeviceWithEntries());

  await userEvent.press(await screen.findByText('Hyundai Creta'));

  expect(screen.getByRole('button', {name: 'Share brochure'})).toBeEnabled();
  expect(screen.getByText('Tyre care basics')).toBeOnTheScreen();
});

test('deletes what an interrupted save left at the next start', async () => {
  const device = await createDeviceWithEntries();
  await device.fileSystem.createDirectory('/documents/library/new.partial');
  await device.fileSystem.createDirectory('/documents/library/unindexed');

  await openLibrary(device);

  await waitFor(async () =>
    expect(await listLibraryDirectories(device)).toEqual([
      article.directoryName,
      brochure.directoryName,
    ]),
  );
});

test('drops an item whose files a restored backup lacks', async () => {
  const device = await createDeviceWithEntries();
  await device.fileSystem.removePath('/documents/library');

  await openLibrary(device);

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('deletes no file while the index is unread', async () => {
  const device = await createDeviceWithEntries();
  const {getItem} = device.keyValueStorage;
  device.keyValueStorage.getItem = key =>
    key === 'persist:library' ? new Promise(() => {}) : getItem(key);

  await openLibrary(device);

  expect(screen.queryByText('Nothing saved yet')).not.toBeOnTheScreen();
  expect(await listLibraryDirectories(device)).toHaveLength(2);
});
