import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {LocalPhoto, PhotoPickerResult} from '../../src/device/PhotoPicker';
import type {FakeFileSystem} from './createFakeFileSystem';

type PickerFailure = Exclude<PhotoPickerResult['status'], 'picked'>;

const FIXTURE_PATH = path.join(__dirname, 'fixtures/photo.jpg');
const FIXTURE_SIZE = {width: 800, height: 500};

/** Picks real JPEGs, stored in the cache directory of `fileSystem`. */
export function createFakePhotoPicker(fileSystem: FakeFileSystem) {
  const pickedPhotos: LocalPhoto[] = [];
  const requestedMaxCounts: number[] = [];
  let selectionCount = 1;
  let failure: PickerFailure | null = null;

  function createPhoto() {
    const photoPath = `${fileSystem.cacheDirectory}/picked-${pickedPhotos.length}.jpg`;
    fileSystem.files.set(photoPath, readFileSync(FIXTURE_PATH));
    const photo = {uri: fileSystem.getFileUri(photoPath), ...FIXTURE_SIZE};
    pickedPhotos.push(photo);
    return photo;
  }

  async function pickPhotos(count: number): Promise<PhotoPickerResult> {
    return failure
      ? {status: failure}
      : {status: 'picked', photos: Array.from({length: count}, createPhoto)};
  }

  return {
    pickFromGallery: (maxCount: number) => {
      requestedMaxCounts.push(maxCount);
      return pickPhotos(Math.min(selectionCount, maxCount));
    },
    takePhoto: () => pickPhotos(1),
    pickedPhotos,
    requestedMaxCounts,
    /** Sets how many photos the user selects in the gallery; the default is 1. */
    setSelectionCount: (count: number) => {
      selectionCount = count;
    },
    setFailure: (status: PickerFailure | null) => {
      failure = status;
    },
  };
}
