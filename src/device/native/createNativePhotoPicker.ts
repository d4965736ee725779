import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {PhotoPicker, PhotoPickerResult} from '../PhotoPicker';

export function createNativePhotoPicker(): PhotoPicker {
  return {
    pickFromGallery: async maxCount => {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        // Makes iOS convert HEIC to JPEG.
        assetRepresentationMode: 'compatible',
      });
      return convertResponse(response, maxCount);
    },
    takePhoto: async () =>
      convertResponse(await launchCamera({mediaType: 'photo'}), 1),
  };
}

function convertResponse(
  {didCancel, errorCode, assets = []}: ImagePickerResponse,
  maxCount: number,
): PhotoPickerResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'denied'};
  }
  // Android's older document picker ignores `selectionLimit`.
  const photos = assets
    .flatMap(({uri, width = 0, height = 0}) =>
      uri ? {uri, width, height} : [],
    )
    .slice(0, maxCount);
  return photos.length > 0
    ? {status: 'picked', photos}
    : {status: 'unavailable'};
}
