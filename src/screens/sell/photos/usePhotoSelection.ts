import {useEffect, useRef, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/showToast';
import type {LocalPhoto} from '../../../device/PhotoPicker';
import type {
  ListingFormValues,
  ListingPhoto,
} from '../../../domain/listingForm/ListingFormValues';
import {LISTING_LIMITS} from '../../../domain/listingForm/parseListingForm';
import {useServices} from '../../../hooks/useServices';
import {storePhoto} from './storePhoto';

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoSelection {
  /** How many picked photos are still being compressed. */
  pendingCount: number;
  addPhotos(source: PhotoSource): Promise<void>;
  removePhoto(photo: ListingPhoto): Promise<void>;
  makeCover(photo: ListingPhoto): void;
}

/** Adds, removes and reorders the form's photos, whose files it keeps in `directory`. */
export function usePhotoSelection(
  form: UseFormReturn<ListingFormValues>,
  directory: string,
): PhotoSelection {
  const {t} = useTranslation();
  const {device, flushStorage} = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function setPhotos(photos: ListingPhoto[]): void {
    form.setValue('photos', photos);
    form.clearErrors('photos');
  }

  function listOtherPhotos({id}: ListingPhoto): ListingPhoto[] {
    return form.getValues('photos').filter(photo => photo.id !== id);
  }

  async function deleteFile({path}: ListingPhoto): Promise<void> {
    const {fileSystem} = device;
    if (path) {
      await fileSystem.removePath(`${fileSystem.documentDirectory}/${path}`);
    }
  }

  async function addPhoto({uri}: LocalPhoto): Promise<void> {
    try {
      const photo = await storePhoto(device, uri, directory);
      if (isMountedRef.current) {
        setPhotos([...form.getValues('photos'), photo]);
      } else {
        // The form was discarded during compression.
        await deleteFile(photo);
      }
    } catch {
      showToast('error', t('sell.photos.storeFailed'));
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    // Android can kill the app while the camera or the gallery is open.
    await flushStorage();
    const maxCount =
      LISTING_LIMITS.photoUrls.maxItems - form.getValues('photos').length;
    const result = await (source === 'camera'
      ? device.photoPicker.takePhoto()
      : device.photoPicker.pickFromGallery(maxCount));
    if (result.status === 'picked') {
      setPendingCount(result.photos.length);
      // One at a time, because each decoded photo takes tens of megabytes.
      for (const photo of result.photos) {
        await addPhoto(photo);
        setPendingCount(count => count - 1);
      }
    } else if (result.status !== 'cancelled') {
      showToast('error', t(`sell.photos.${source}.${result.status}`));
    }
  }

  return {
    pendingCount,
    addPhotos,
    async removePhoto(photo) {
      setPhotos(listOtherPhotos(photo));
      await flushStorage();
      await deleteFile(photo);
    },
    makeCover: ({id}) => {
      const photos = form.getValues('photos');
      setPhotos([
        ...photos.filter(photo => photo.id === id),
        ...photos.filter(photo => photo.id !== id),
      ]);
    },
  };
}
