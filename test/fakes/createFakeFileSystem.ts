import path from 'node:path/posix';
import type {DownloadRequest, FileSystem} from '../../src/device/FileSystem';

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

type FetchFile = (
  url: string,
  init: {signal?: AbortSignal},
) => Promise<Response>;

const CACHE_DIRECTORY = '/caches';

export function createFakeFileSystem() {
  const files = new Map<string, Buffer>();
  const directories = new Set(['/documents', CACHE_DIRECTORY]);
  const downloadedUrls: string[] = [];
  let documentDirectory = '/documents';
  let freeBytes = Infinity;
  let fetchFile: FetchFile = (url, init) => fetch(url, init);

  function readFile(pathOrUri: string) {
    const bytes = files.get(pathOrUri.replace('file://', ''));
    if (!bytes) {
      throw new Error(`ENOENT: no such file '${pathOrUri}'`);
    }
    return bytes;
  }

  function assertDirectoryExists(directory: string) {
    if (!directories.has(directory)) {
      throw new Error(`ENOENT: no such directory '${directory}'`);
    }
  }

  function writeFile(filePath: string, bytes: Buffer) {
    assertDirectoryExists(path.dirname(filePath));
    if (bytes.length > freeBytes) {
      throw new Error(`ENOSPC: no space left on device '${filePath}'`);
    }
    freeBytes -= bytes.length;
    files.set(filePath, bytes);
  }

  function addDirectory(directory: string) {
    directories.add(directory);
    if (directory !== path.dirname(directory)) {
      addDirectory(path.dirname(directory));
    }
  }

  function listTree(root: string) {
    return [...directories, ...files.keys()].filter(
      entry => entry === root || entry.startsWith(`${root}/`),
    );
  }

  function moveTree(sourcePath: string, destinationPath: string) {
    if (listTree(sourcePath).length === 0) {
      throw new Error(`ENOENT: no such path '${sourcePath}'`);
    }
    if (listTree(destinationPath).length > 0) {
      throw new Error(`EEXIST: '${destinationPath}' already exists`);
    }
    assertDirectoryExists(path.dirname(destinationPath));
    for (const entry of listTree(sourcePath)) {
      const movedEntry = destinationPath + entry.slice(sourcePath.length);
      if (directories.delete(entry)) {
        directories.add(movedEntry);
      } else {
        files.set(movedEntry, readFile(entry));
        files.delete(entry);
      }
    }
  }

  function removeTree(root: string) {
    for (const entry of listTree(root)) {
      files.delete(entry);
      directories.delete(entry);
    }
  }

  async function downloadFile(request: DownloadRequest) {
    downloadedUrls.push(request.url);
    const response = await fetchFile(request.url, {signal: request.signal});
    if (response.status !== 200) {
      throw new Error(`GET ${request.url} returned status ${response.status}`);
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    request.onProgress?.(bytes.length, bytes.length);
    if (request.signal?.aborted) {
      throw new Error(`Download of ${request.url} was aborted`);
    }
    writeFile(request.path, bytes);
  }

  const operations: Omit<FileSystem, 'documentDirectory'> = {
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory: async directory => addDirectory(directory),
    listDirectory: async directory => {
      assertDirectoryExists(directory);
      return listTree(directory)
        .filter(entry => path.dirname(entry) === directory)
        .map(entry => ({
          name: path.basename(entry),
          sizeBytes: files.get(entry)?.length ?? 0,
        }));
    },
    hasPath: async entry => files.has(entry) || directories.has(entry),
    getFileSize: async filePath => readFile(filePath).length,
    readBase64: async filePath => readFile(filePath).toString('base64'),
    writeText: async (filePath, text) => writeFile(filePath, Buffer.from(text)),
    copyFile: async (source, destinationPath) => {
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: '${destinationPath}' already exists`);
      }
      writeFile(destinationPath, readFile(source));
    },
    movePath: async (source, destination) => moveTree(source, destination),
    removePath: async root => removeTree(root),
    downloadFile,
    getFileUri: filePath => `file://${filePath}`,
  };

  return {
    ...operations,
    get documentDirectory() {
      return documentDirectory;
    },
    /** File contents by absolute path. */
    files,
    downloadedUrls,
    /** Accepts an absolute path or a file URI, and throws if it is absent. */
    readFile,
    /** Replaces the `fetch` that downloads use. */
    setFetch: (replacement: FetchFile) => {
      fetchFile = replacement;
    },
    /** Writes beyond `byteCount` reject with ENOSPC; 0 is a full disk. */
    setFreeBytes: (byteCount: number) => {
      freeBytes = byteCount;
    },
    /** Changes the container path and keeps the files, as an iOS update does. */
    moveDocumentDirectory: () => {
      addDirectory('/');
      moveTree(documentDirectory, `${documentDirectory}-updated`);
      documentDirectory = `${documentDirectory}-updated`;
    },
    clearCacheDirectory: () => {
      removeTree(CACHE_DIRECTORY);
      addDirectory(CACHE_DIRECTORY);
    },
  };
}
