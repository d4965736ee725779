import type {
  LocalPhoto,
  PhotoPicker,
  PhotoPickerResult,
} from '../../src/device/PhotoPicker';

/** Both sources open a file chooser, which Playwright's `filechooser` event fills. */
export function createBrowserPhotoPicker(): PhotoPicker {
  return {pickFromGallery: pickPhotos, takePhoto: () => pickPhotos(1)};
}

async function pickPhotos(maxCount: number): Promise<PhotoPickerResult> {
  const files = await chooseFiles(maxCount > 1);
  if (files.length === 0) {
    return {status: 'cancelled'};
  }
  try {
    const photos = await Promise.all(files.slice(0, maxCount).map(readPhoto));
    return {status: 'picked', photos};
  } catch {
    return {status: 'unavailable'};
  }
}

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = isMultiple;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function readPhoto(file: File): Promise<LocalPhoto> {
  const {width, height} = await createImageBitmap(file);
  return {uri: URL.createObjectURL(file), width, height};
}
