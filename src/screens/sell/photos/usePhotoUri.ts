import type {ListingPhoto} from '../../../domain/listingForm/ListingFormValues';
import {useMediaUri} from '../../../hooks/useMediaUri';
import {useServices} from '../../../hooks/useServices';
import {getStoredPhotoUri} from './getStoredPhotoUri';

/** Prefers the local copy, which also shows offline. */
export function usePhotoUri(
  {path, url}: ListingPhoto,
  size: 'card' | 'hero',
): string | null {
  const {fileSystem} = useServices().device;
  const getMediaUri = useMediaUri();
  return path
    ? getStoredPhotoUri(fileSystem, path)
    : url && getMediaUri(url, size);
}
