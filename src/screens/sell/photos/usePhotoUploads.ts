import {useEffect, useEffectEvent, useState} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {toApiFailure, type ApiFailure} from '../../../api/ApiFailure';
import {uploadPhoto} from '../../../api/uploadPhoto';
import type {
  ListingFormValues,
  ListingPhoto,
} from '../../../domain/listingForm/ListingFormValues';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useServices} from '../../../hooks/useServices';
import {createUploadQueue} from './createUploadQueue';
import {getStoredPhotoUri} from './getStoredPhotoUri';

export type UploadState =
  | {status: 'uploading'; progress: number}
  | {status: 'failed'; failure: ApiFailure};

export interface PhotoUploads {
  /** By photo id. A photo that is uploaded, or that cannot start yet, has no entry. */
  states: Partial<Record<string, UploadState>>;
  /** Resolves to false if the upload fails. */
  startUpload(photo: ListingPhoto): Promise<boolean>;
  cancelUpload(photoId: string): void;
  /** Resolves to the media paths in display order, or to null at the first failure. */
  uploadAllPhotos(): Promise<string[] | null>;
  /** Marks each photo that has a local copy as not uploaded. */
  invalidateUploads(): void;
}

/** Uploads the form's photos as soon as the user is signed in and online. */
export function usePhotoUploads(
  form: UseFormReturn<ListingFormValues>,
): PhotoUploads {
  const services = useServices();
  const isOffline = useIsOffline();
  const isSignedIn = useCurrentUser() !== null;
  const photos = useWatch({control: form.control, name: 'photos'});
  const [queue] = useState(createUploadQueue);
  const [states, setStates] = useState<PhotoUploads['states']>({});

  function setUploadState(photoId: string, state?: UploadState): void {
    setStates(current => ({...current, [photoId]: state}));
  }

  function mapPhotos(mapPhoto: (photo: ListingPhoto) => ListingPhoto): void {
    form.setValue('photos', form.getValues('photos').map(mapPhoto));
  }

  async function sendFile(
    photoId: string,
    path: string,
    signal: AbortSignal,
  ): Promise<void> {
    const url = await uploadPhoto(services, {
      uri: getStoredPhotoUri(services.device.fileSystem, path),
      signal,
      onProgress: progress =>
        setStates(current =>
          // A throttled progress event can arrive after the request has ended.
          current[photoId]?.status === 'uploading'
            ? {...current, [photoId]: {status: 'uploading', progress}}
            : current,
        ),
    });
    mapPhotos(photo => (photo.id === photoId ? {...photo, url} : photo));
  }

  async function startUpload({id, path, url}: ListingPhoto): Promise<boolean> {
    if (url || !path) {
      return true;
    }
    setUploadState(id, {status: 'uploading', progress: 0});
    try {
      await queue.enqueueTask(id, signal => sendFile(id, path, signal));
      setUploadState(id, undefined);
      return true;
    } catch (error) {
      setUploadState(id, {status: 'failed', failure: toApiFailure(error)});
      return false;
    }
  }

  async function uploadAllPhotos(): Promise<string[] | null> {
    for (const upload of form.getValues('photos').map(startUpload)) {
      if (!(await upload)) {
        return null;
      }
    }
    const urls = form.getValues('photos').map(photo => photo.url);
    return urls.every(url => url !== null) ? urls : null;
  }

  const startNewUploads = useEffectEvent(() =>
    form
      .getValues('photos')
      .filter(photo => !states[photo.id])
      .forEach(startUpload),
  );
  useEffect(() => {
    if (isSignedIn && !isOffline) {
      startNewUploads();
    }
  }, [photos, isSignedIn, isOffline]);
  useEffect(() => queue.abortAllTasks, [queue]);

  return {
    states,
    startUpload,
    cancelUpload: queue.abortTask,
    uploadAllPhotos,
    invalidateUploads: () =>
      mapPhotos(photo => (photo.path ? {...photo, url: null} : photo)),
  };
}
