import type {ResizeOptions} from '../../src/device/PhotoResizer';
import {createFailureSwitch} from './createFailureSwitch';
import type {FakeFileSystem} from './createFakeFileSystem';

const ASPECT_RATIO = 16 / 10;

/** Copies the bytes unchanged, and reports the size that `getSizeBytes` gives. */
export function createFakePhotoResizer(fileSystem: FakeFileSystem) {
  const requests: (ResizeOptions & {uri: string})[] = [];
  const resizing = createFailureSwitch('Unable to decode the source image');
  let getSizeBytes: ((options: ResizeOptions) => number) | null = null;

  return {
    resizePhoto: async (uri: string, options: ResizeOptions) => {
      const outputPath = `${fileSystem.cacheDirectory}/resized-${requests.length}.jpg`;
      requests.push({uri, ...options});
      await resizing.runOperation(() => fileSystem.copyFile(uri, outputPath));
      return {
        uri: fileSystem.getFileUri(outputPath),
        width: options.maxEdgePixels,
        height: Math.round(options.maxEdgePixels / ASPECT_RATIO),
        sizeBytes:
          getSizeBytes?.(options) ?? fileSystem.readFile(outputPath).length,
      };
    },
    requests,
    setFailing: resizing.setFailing,
    /** Simulates a detailed photo, whose size depends on the options. */
    setSizeFunction: (sizeFunction: (options: ResizeOptions) => number) => {
      getSizeBytes = sizeFunction;
    },
  };
}
