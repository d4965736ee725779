import type {LibraryEntry} from '../../src/store/librarySlice';
import type {FakeDevice} from '../fakes/createFakeDevice';

export function buildLibraryEntry(
  values: Partial<LibraryEntry> = {},
): LibraryEntry {
  const {id = 'tyres'} = values;
  return {
    type: 'article',
    id,
    title: 'Tyre care basics',
    revision: '2026-01-05T10:00:00.000Z',
    shareUrl: `https://pahiya.test/a/${id}`,
    directoryName: `directory-${id}`,
    sizeBytes: 320 * 1024,
    savedAt: Date.parse('2026-01-06T10:00:00.000Z'),
    ...values,
  };
}

/** Gives `device` the index and the directories that earlier saves would have left. */
export async function storeLibrary(
  device: FakeDevice,
  entries: LibraryEntry[],
) {
  device.keyValueStorage.items.set(
    'persist:library',
    JSON.stringify({entries: JSON.stringify(entries)}),
  );
  for (const {directoryName, type} of entries) {
    const directory = `/documents/library/${directoryName}`;
    const fileName = type === 'article' ? 'index.html' : 'brochure.pdf';
    await device.fileSystem.createDirectory(directory);
    await device.fileSystem.writeText(`${directory}/${fileName}`, 'Stored');
  }
}

export async function listLibraryDirectories({fileSystem}: FakeDevice) {
  const directories = await fileSystem.listDirectory(
    `${fileSystem.documentDirectory}/library`,
  );
  return directories.map(directory => directory.name);
}
