import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../FileSystem';
import {createFileUri} from './createFileUri';
import {downloadVerifiedFile} from './downloadVerifiedFile';
import {removePath} from './removePath';

export function createNativeFileSystem(): FileSystem {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    createDirectory: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
    listDirectory: async path =>
      (await readDir(path)).map(({name, size}) => ({name, sizeBytes: size})),
    hasPath: exists,
    getFileSize: async path => (await stat(path)).size,
    readBase64: path => readFile(path, 'base64'),
    writeText: (path, text) => writeFile(path, text, 'utf8'),
    copyFile: (source, destinationPath) =>
      copyFile(decodeFileUri(source), destinationPath),
    movePath: moveFile,
    removePath,
    downloadFile: downloadVerifiedFile,
    getFileUri: createFileUri,
  };
}

/** react-native-fs removes the `file://` prefix but does not percent-decode. */
function decodeFileUri(source: string): string {
  return source.startsWith('file://') ? decodeURIComponent(source) : source;
}
