import {fileURLToPath} from 'node:url';
import {createFileMediaStore} from './createFileMediaStore.js';
import type {MediaStore} from './MediaStore.js';

export async function openMediaStore(storeUrl: string): Promise<MediaStore> {
  const url = new URL(storeUrl);
  if (url.protocol === 'file:') {
    return createFileMediaStore(fileURLToPath(url));
  }
  // Loaded on demand, because the AWS SDK adds to start-up time and memory.
  const {createS3MediaStore} = await import('./createS3MediaStore.js');
  return createS3MediaStore(url.hostname);
}
