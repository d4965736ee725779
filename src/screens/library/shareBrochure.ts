import type {DeviceServices} from '../../device/DeviceServices';
import {getEntryFilePath} from '../../features/library/libraryPaths';
import type {LibraryEntry} from '../../store/librarySlice';

/** Shares a copy in the cache directory, under a name that the recipient can recognize. */
export async function shareBrochure(
  {fileSystem, shareSheet}: DeviceServices,
  entry: LibraryEntry,
): Promise<void> {
  const directory = `${fileSystem.cacheDirectory}/shared-brochures`;
  const path = `${directory}/${entry.title.replace(/\W+/g, '-')}-brochure.pdf`;
  await fileSystem.removePath(directory);
  await fileSystem.createDirectory(directory);
  await fileSystem.copyFile(
    getEntryFilePath(fileSystem, entry, 'brochure'),
    path,
  );
  await shareSheet.shareFile({
    path,
    mimeType: 'application/pdf',
    message: `${entry.title} ${entry.shareUrl}`,
  });
}
