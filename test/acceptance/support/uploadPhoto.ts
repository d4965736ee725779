import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {AxiosInstance} from 'axios';

const PHOTO_PATH = path.join(__dirname, '../../fakes/fixtures/photo.jpg');

/** Returns the media URL. */
export async function uploadPhoto(
  client: AxiosInstance,
  route: '/media' | '/staff/media',
): Promise<string> {
  const bytes = new Uint8Array(await readFile(PHOTO_PATH));
  const formData = new FormData();
  formData.append(
    'photo',
    new File([bytes], 'photo.jpg', {type: 'image/jpeg'}),
  );
  const {data} = await client.post(route, formData);
  return data.url;
}
