import {createContext, useContext} from 'react';
import type {LibraryContent} from './saveLibraryItem';

export type SaveOutcome = 'saved' | 'libraryFull' | 'failed';

export interface LibrarySaver {
  /** The ids of the items that are being saved. */
  pendingIds: string[];
  /**
   * Never rejects, and offers to free space when the library is full. Call it only
   * once the library is restored.
   */
  saveItem(
    id: string,
    loadContent: () => Promise<LibraryContent>,
  ): Promise<SaveOutcome>;
}

export const LibrarySaverContext = createContext<LibrarySaver | null>(null);

export function useLibrarySaver(): LibrarySaver {
  const saver = useContext(LibrarySaverContext);
  if (!saver) {
    throw new Error('useLibrarySaver requires a LibraryProvider');
  }
  return saver;
}
