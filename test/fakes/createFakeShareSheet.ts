import type {SharedFile} from '../../src/device/ShareSheet';
import {createFailureSwitch} from './createFailureSwitch';
import type {FakeFileSystem} from './createFakeFileSystem';

export function createFakeShareSheet(fileSystem: FakeFileSystem) {
  const sharedFiles: (SharedFile & {bytes: Buffer})[] = [];
  const sharedLinks: {url: string; message: string}[] = [];
  const sharing = createFailureSwitch('The share sheet could not be opened');

  return {
    shareFile: (file: SharedFile) =>
      sharing.runOperation(() => {
        if (!file.path.startsWith(`${fileSystem.cacheDirectory}/`)) {
          throw new Error(`'${file.path}' is outside the cache directory`);
        }
        sharedFiles.push({...file, bytes: fileSystem.readFile(file.path)});
      }),
    shareLink: (link: {url: string; message: string}) =>
      sharing.runOperation(() => {
        sharedLinks.push(link);
      }),
    sharedFiles,
    sharedLinks,
    setFailing: sharing.setFailing,
  };
}
