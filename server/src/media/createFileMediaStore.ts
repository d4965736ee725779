import {mkdir, open, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {MediaStore} from './MediaStore.js';

export function createFileMediaStore(rootDirectory: string): MediaStore {
  return {
    async writeFile(key, content) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), {recursive: true});
      await writeFile(path, content);
    },
    async readFile(key) {
      try {
        const file = await open(join(rootDirectory, key));
        const {size} = await file.stat();
        return {body: file.createReadStream(), sizeBytes: size};
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },
    deleteFile: key => rm(join(rootDirectory, key), {force: true}),
  };
}
