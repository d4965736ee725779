import {createHash, randomUUID} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync} from 'node:fs';
import {readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {deserialize, serialize} from 'node:v8';

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../.cache/sample-data/', import.meta.url),
);

export interface DiskCache<Value> {
  getOrCreate(key: string, create: () => Promise<Value>): Promise<Value>;
}

/** Keeps values between loads. A change to any file in `sourceDirectory` invalidates them. */
export function createDiskCache<Value>(sourceDirectory: URL): DiskCache<Value> {
  const sourceHash = hashDirectory(fileURLToPath(sourceDirectory));
  mkdirSync(CACHE_DIRECTORY, {recursive: true});
  return {
    async getOrCreate(key, create) {
      const path = join(
        CACHE_DIRECTORY,
        createHash('sha256').update(sourceHash).update(key).digest('hex'),
      );
      if (existsSync(path)) {
        return deserialize(await readFile(path)) as Value;
      }
      const value = await create();
      // Renaming is atomic, so a concurrent load never reads a partial file.
      const temporaryPath = `${path}.${randomUUID()}`;
      await writeFile(temporaryPath, serialize(value));
      await rename(temporaryPath, path);
      return value;
    },
  };
}

function hashDirectory(directory: string): string {
  const hash = createHash('sha256');
  const filePaths = readdirSync(directory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .sort();
  for (const filePath of filePaths) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest('hex');
}
