import {waitFor} from '@testing-library/react-native';
import {
  LibraryFullError,
  saveLibraryItem,
} from '../../../src/features/library/saveLibraryItem';
import {createAppStore} from '../../../src/store/createAppStore';
import {MAX_LIBRARY_BYTES} from '../../../src/store/librarySlice';
import {
  buildLibraryEntry,
  listLibraryDirectories,
  storeLibrary,
} from '../../factories/library';
import {createFakeDevice} from '../../fakes/createFakeDevice';

const TEXT_BYTES = 4;
const IMAGE_BYTES = 100;
const ITEM_BYTES = TEXT_BYTES + IMAGE_BYTES;

async function setUpLibrary(entries = []) {
  const device = createFakeDevice();
  device.fileSystem.setFetch(async () => new Response('x'.repeat(IMAGE_BYTES)));
  await storeLibrary(device, entries);
  const {store} = createAppStore(device, 'https://pahiya.test');
  await waitFor(() =>
    expect(store.getState().library._persist.rehydrated).toBe(true),
  );
  return {
    device,
    getEntries: () => store.getState().library.entries,
    saveItem: (id = 'fog') =>
      store.dispatch(
        saveLibraryItem({
          item: {type: 'article', id, title: id, revision: '2', shareUrl: ''},
          files: [
            {path: 'index.html', text: 'Page'},
            {path: 'media/hero.jpg', url: 'https://pahiya.test/hero.jpg'},
          ],
        }),
      ),
  };
}

test('indexes the item with the size of all its files', async () => {
  const {saveItem, getEntries} = await setUpLibrary();

  await saveItem();

  expect(getEntries()).toMatchObject([{id: 'fog', sizeBytes: ITEM_BYTES}]);
});

test('has persisted the index, with no absolute path, when it resolves', async () => {
  const {device, saveItem} = await setUpLibrary();

  await saveItem();

  const storedIndex = device.keyValueStorage.items.get('persist:library');
  expect(storedIndex).toContain('fog');
  expect(storedIndex).not.toContain(device.fileSystem.documentDirectory);
});

test('leaves nothing when one download fails', async () => {
  const {device, saveItem, getEntries} = await setUpLibrary();
  device.fileSystem.setFetch(async () => new Response('', {status: 404}));

  await expect(saveItem()).rejects.toThrow('status 404');

  expect(getEntries()).toEqual([]);
  expect(await listLibraryDirectories(device)).toEqual([]);
});

test('leaves nothing when the disk fills up', async () => {
  const {device, saveItem, getEntries} = await setUpLibrary();
  device.fileSystem.setFreeBytes(ITEM_BYTES - 1);

  await expect(saveItem()).rejects.toThrow('ENOSPC');

  expect(getEntries()).toEqual([]);
  expect(await listLibraryDirectories(device)).toEqual([]);
});

test('refuses an item that exceeds the cap by one byte', async () => {
  const entry = buildLibraryEntry({
    sizeBytes: MAX_LIBRARY_BYTES - ITEM_BYTES + 1,
  });
  const {device, saveItem} = await setUpLibrary([entry]);

  await expect(saveItem()).rejects.toThrow(LibraryFullError);

  expect(await listLibraryDirectories(device)).toEqual([entry.directoryName]);
});

test('downloads nothing while the library is at its cap', async () => {
  const {device, saveItem} = await setUpLibrary([
    buildLibraryEntry({sizeBytes: MAX_LIBRARY_BYTES}),
  ]);

  await expect(saveItem()).rejects.toThrow(LibraryFullError);

  expect(device.fileSystem.downloadedUrls).toEqual([]);
});

test('accepts one of two concurrent saves when only one fits', async () => {
  const {saveItem, getEntries} = await setUpLibrary([
    buildLibraryEntry({sizeBytes: MAX_LIBRARY_BYTES - ITEM_BYTES}),
  ]);

  await Promise.allSettled([saveItem('first'), saveItem('second')]);

  expect(getEntries()).toHaveLength(2);
});

test('replaces the earlier copy of an item and its files', async () => {
  const {device, saveItem, getEntries} = await setUpLibrary([
    buildLibraryEntry({id: 'fog', revision: '1'}),
  ]);

  await saveItem('fog');

  expect(getEntries()).toMatchObject([{revision: '2'}]);
  expect(await listLibraryDirectories(device)).toEqual([
    getEntries()[0].directoryName,
  ]);
});

test('keeps the earlier copy when its replacement fails', async () => {
  const entry = buildLibraryEntry({id: 'fog'});
  const {device, saveItem, getEntries} = await setUpLibrary([entry]);
  device.fileSystem.setFreeBytes(0);

  await expect(saveItem('fog')).rejects.toThrow('ENOSPC');

  expect(getEntries()).toEqual([entry]);
  expect(await listLibraryDirectories(device)).toEqual([entry.directoryName]);
});
