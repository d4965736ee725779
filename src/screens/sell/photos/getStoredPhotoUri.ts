import type {FileSystem} from '../../../device/FileSystem';

/** `path` is relative, because the document directory moves with each iOS update. */
export function getStoredPhotoUri(
  fileSystem: FileSystem,
  path: string,
): string {
  return fileSystem.getFileUri(`${fileSystem.documentDirectory}/${path}`);
}
