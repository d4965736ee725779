import type {AppThunk} from '../../store/createAppStore';
import {entriesRemoved, type LibraryEntry} from '../../store/librarySlice';
import {getEntryDirectory} from './libraryPaths';

/** Updates the index first. A directory that remains is deleted at the next start. */
export function deleteLibraryEntries(entries: LibraryEntry[]): AppThunk {
  return async (dispatch, _getState, {device: {fileSystem}, flushStorage}) => {
    dispatch(entriesRemoved(entries.map(entry => entry.id)));
    await flushStorage();
    await Promise.allSettled(
      entries.map(entry =>
        fileSystem.removePath(getEntryDirectory(fileSystem, entry)),
      ),
    );
  };
}
