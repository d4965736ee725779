import {apiClient, readData} from '../../api/apiClient';
import type {Schemas} from '../../api/apiTypes';

export const PHOTO_MIME_TYPES = 'image/jpeg,image/png,image/webp';

export function uploadPhoto(file: File): Promise<Schemas['UploadedPhoto']> {
  return readData(
    apiClient.POST('/staff/media', {
      body: {photo: file.name},
      bodySerializer: () => createFormData('photo', file),
    }),
  );
}

export function uploadBrochure(
  file: File,
): Promise<Schemas['UploadedBrochure']> {
  return readData(
    apiClient.POST('/staff/brochures', {
      body: {brochure: file.name},
      bodySerializer: () => createFormData('brochure', file),
    }),
  );
}

function createFormData(fieldName: string, file: File): FormData {
  const formData = new FormData();
  formData.set(fieldName, file);
  return formData;
}
