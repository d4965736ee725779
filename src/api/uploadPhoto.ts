import type {Schemas} from './apiTypes';
import type {AppServices} from './AppServices';

const UPLOAD_TIMEOUT_MS = 60_000;

interface UploadRequest {
  /** The URI of a JPEG file. */
  uri: string;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

/**
 * Resolves to the photo's media path. It bypasses RTK Query, so that the timeout of one
 * large request does not put the whole app into its offline state.
 */
export async function uploadPhoto(
  {device, httpClient}: AppServices,
  {uri, signal, onProgress}: UploadRequest,
): Promise<string> {
  const formData = await device.multipartEncoder.createFormData('photo', {
    uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  const {data} = await httpClient.post<Schemas['UploadedPhoto']>(
    '/media',
    formData,
    {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => onProgress(event.progress ?? 0),
    },
  );
  return data.url;
}
