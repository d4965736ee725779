import type {
  DirectoryEntry,
  DownloadRequest,
  FileSystem,
} from '../../src/device/FileSystem';
import {fetchBlob} from './fetchBlob';
import {readBlobAsBase64} from './readBlobAsBase64';

const CACHE_NAME = 'device-files';
const URI_PREFIX = `${window.location.origin}/${CACHE_NAME}`;

/**
 * Keeps files in Cache Storage under their URI, where `fileServiceWorker.js`
 * serves them. A directory is an empty entry.
 */
export function createBrowserFileSystem(): FileSystem {
  return {
    documentDirectory: '/documents',
    cacheDirectory: '/caches',
    createDirectory: path => writeFile(path, new Blob()),
    listDirectory,
    hasPath: async path => (await listTree(path)).length > 0,
    getFileSize: async path => (await readFile(path)).size,
    readBase64: async path => readBlobAsBase64(await readFile(path)),
    writeText: (path, text) => {
      const type = path.endsWith('.html') ? 'text/html' : 'text/plain';
      return writeFile(path, new Blob([text], {type: `${type};charset=utf-8`}));
    },
    copyFile: async (source, destinationPath) => {
      const uri = source.startsWith('/') ? getFileUri(source) : source;
      await writeFile(destinationPath, await fetchBlob(uri));
    },
    movePath: async (sourcePath, destinationPath) => {
      for (const path of await listTree(sourcePath)) {
        const movedPath = destinationPath + path.slice(sourcePath.length);
        await writeFile(movedPath, await readFile(path));
      }
      await removePath(sourcePath);
    },
    removePath,
    downloadFile,
    getFileUri,
  };
}

function getFileUri(path: string): string {
  return URI_PREFIX + encodeURI(path);
}

function readFile(path: string): Promise<Blob> {
  return fetchBlob(getFileUri(path));
}

async function writeFile(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getFileUri(path), new Response(blob));
}

async function listTree(root: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.keys())
    .map(request => decodeURI(request.url.slice(URI_PREFIX.length)))
    .filter(path => path === root || path.startsWith(`${root}/`));
}

async function listDirectory(directory: string): Promise<DirectoryEntry[]> {
  const paths = await listTree(directory);
  const names = new Set(
    paths.flatMap(path => path.slice(directory.length).split('/')[1] ?? []),
  );
  return Promise.all(
    [...names].map(async name => {
      const path = `${directory}/${name}`;
      const sizeBytes = paths.includes(path) ? (await readFile(path)).size : 0;
      return {name, sizeBytes};
    }),
  );
}

async function removePath(root: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const paths = await listTree(root);
  await Promise.all(paths.map(path => cache.delete(getFileUri(path))));
}

async function downloadFile(request: DownloadRequest): Promise<void> {
  const response = await fetch(request.url, {signal: request.signal});
  if (response.status !== 200) {
    throw new Error(`GET ${request.url} returned status ${response.status}`);
  }
  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  let receivedBytes = 0;
  const countedBody = response.body?.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform: (chunk, controller) => {
        receivedBytes += chunk.length;
        request.onProgress?.(receivedBytes, totalBytes);
        controller.enqueue(chunk);
      },
    }),
  );
  const {headers} = response;
  const blob = await new Response(countedBody, {headers}).blob();
  await writeFile(request.path, blob);
}
