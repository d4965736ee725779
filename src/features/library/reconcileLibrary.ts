import type {AppThunk} from '../../store/createAppStore';
import {entriesRemoved} from '../../store/librarySlice';
import {getEntryDirectory, getLibraryDirectory} from './libraryPaths';

/**
 * Deletes the directories that an interrupted save left, and drops the entries that
 * have no directory, as after restoring a backup. The index must be restored and no
 * save may be running.
 */
export function reconcileLibrary(): AppThunk {
  return async (dispatch, getState, {device: {fileSystem}}) => {
    const {entries} = getState().library;
    const libraryDirectory = getLibraryDirectory(fileSystem);
    await fileSystem.createDirectory(libraryDirectory);
    const directories = await fileSystem.listDirectory(libraryDirectory);
    const storedNames = new Set(directories.map(({name}) => name));
    const indexedNames = new Set(entries.map(entry => entry.directoryName));

    const missingIds = entries
      .filter(entry => !storedNames.has(entry.directoryName))
      .map(entry => entry.id);
    if (missingIds.length > 0) {
      dispatch(entriesRemoved(missingIds));
    }
    for (const directoryName of storedNames) {
      if (!indexedNames.has(directoryName)) {
        await fileSystem.removePath(
          getEntryDirectory(fileSystem, {directoryName}),
        );
      }
    }
  };
}
