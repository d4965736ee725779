import type {PhotoResizer} from '../../src/device/PhotoResizer';
import {fetchBlob} from './fetchBlob';

export function createBrowserPhotoResizer(): PhotoResizer {
  return {
    resizePhoto: async (uri, {maxEdgePixels, quality}) => {
      const bitmap = await createImageBitmap(await fetchBlob(uri));
      const longEdge = Math.max(bitmap.width, bitmap.height);
      const scale = Math.min(1, maxEdgePixels / longEdge);
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: quality / 100,
      });
      const resizedUri = URL.createObjectURL(jpeg);
      return {uri: resizedUri, width, height, sizeBytes: jpeg.size};
    },
  };
}
