import ImageResizer from '@bam.tech/react-native-image-resizer';
import type {PhotoResizer} from '../PhotoResizer';

/** The library applies the EXIF orientation by itself. */
const EXTRA_ROTATION_DEGREES = 0;
/** Selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** Metadata includes the GPS position. */
const SHOULD_KEEP_METADATA = false;

export function createNativePhotoResizer(): PhotoResizer {
  return {
    resizePhoto: async (sourceUri, {maxEdgePixels, quality}) => {
      const {uri, width, height, size} = await ImageResizer.createResizedImage(
        sourceUri,
        maxEdgePixels,
        maxEdgePixels,
        'JPEG',
        quality,
        EXTRA_ROTATION_DEGREES,
        OUTPUT_DIRECTORY,
        SHOULD_KEEP_METADATA,
        {mode: 'contain', onlyScaleDown: true},
      );
      return {uri, width, height, sizeBytes: size};
    },
  };
}
