import {v4 as createUuid} from 'uuid';
import type {DownloadRequest, FileSystem} from '../../device/FileSystem';
import type {AppThunk} from '../../store/createAppStore';
import {
  entrySaved,
  MAX_LIBRARY_BYTES,
  selectLibraryBytes,
  selectLibraryEntry,
  type LibraryItem,
} from '../../store/librarySlice';
import {getEntryDirectory} from './libraryPaths';

/** `path` is relative to the entry's directory. */
export type LibraryFile = {path: string} & (
  {text: string} | Omit<DownloadRequest, 'path'>
);

export interface LibraryContent {
  item: LibraryItem;
  files: LibraryFile[];
}

export class LibraryFullError extends Error {
  constructor() {
    super(`The item would take the library past ${MAX_LIBRARY_BYTES} bytes`);
  }
}

/**
 * Stores every file and indexes the item, or rejects and leaves the library unchanged.
 * It replaces an earlier copy of the item.
 */
export function saveLibraryItem({item, files}: LibraryContent): AppThunk {
  return async (dispatch, getState, {device: {fileSystem}, flushStorage}) => {
    const directoryName = createUuid();
    const directory = getEntryDirectory(fileSystem, {directoryName});
    const temporaryDirectory = `${directory}.partial`;
    const previousEntry = selectLibraryEntry(getState(), item.id);

    function assertCapacity(sizeBytes: number): void {
      const otherBytes =
        selectLibraryBytes(getState()) - (previousEntry?.sizeBytes ?? 0);
      if (otherBytes + sizeBytes > MAX_LIBRARY_BYTES) {
        throw new LibraryFullError();
      }
    }

    // A library with no free byte refuses before any download.
    assertCapacity(1);
    try {
      const sizeBytes = await writeFiles(fileSystem, temporaryDirectory, files);
      await fileSystem.movePath(temporaryDirectory, directory);
      // No await separates the check from the dispatch, so concurrent saves keep the cap.
      assertCapacity(sizeBytes);
      dispatch(
        entrySaved({...item, directoryName, sizeBytes, savedAt: Date.now()}),
      );
    } catch (error) {
      await fileSystem.removePath(temporaryDirectory);
      await fileSystem.removePath(directory);
      throw error;
    }
    await flushStorage();
    if (previousEntry) {
      await fileSystem.removePath(getEntryDirectory(fileSystem, previousEntry));
    }
  };
}

/** Writes one file at a time, so that none is in progress after a rejection. */
async function writeFiles(
  fileSystem: FileSystem,
  directory: string,
  files: LibraryFile[],
): Promise<number> {
  let sizeBytes = 0;
  for (const file of files) {
    const path = `${directory}/${file.path}`;
    await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
    await ('text' in file
      ? fileSystem.writeText(path, file.text)
      : fileSystem.downloadFile({...file, path}));
    sizeBytes += await fileSystem.getFileSize(path);
  }
  return sizeBytes;
}
