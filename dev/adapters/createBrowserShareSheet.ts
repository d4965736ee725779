import type {FileSystem} from '../../src/device/FileSystem';
import type {ShareSheet} from '../../src/device/ShareSheet';
import {fetchBlob} from './fetchBlob';

/** Downloads a shared file, and copies a shared link to the clipboard. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    shareFile: async ({path}) => {
      const blob = await fetchBlob(fileSystem.getFileUri(path));
      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(blob);
      anchor.download = path.slice(path.lastIndexOf('/') + 1);
      anchor.click();
    },
    shareLink: ({url, message}) =>
      navigator.clipboard.writeText(`${message} ${url}`),
  };
}
