import type {FileSystem} from '../../device/FileSystem';
import type {LibraryEntry} from '../../store/librarySlice';

/** The well-known files in an entry's directory. */
export const ENTRY_FILE_NAMES = {
  page: 'index.html',
  brochure: 'brochure.pdf',
  thumbnail: 'thumbnail.webp',
} as const;

export function getLibraryDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/library`;
}

export function getEntryDirectory(
  fileSystem: FileSystem,
  entry: Pick<LibraryEntry, 'directoryName'>,
): string {
  return `${getLibraryDirectory(fileSystem)}/${entry.directoryName}`;
}

export function getEntryFilePath(
  fileSystem: FileSystem,
  entry: LibraryEntry,
  file: keyof typeof ENTRY_FILE_NAMES,
): string {
  return `${getEntryDirectory(fileSystem, entry)}/${ENTRY_FILE_NAMES[file]}`;
}
