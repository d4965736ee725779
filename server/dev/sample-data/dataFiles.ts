import {readdirSync, readFileSync} from 'node:fs';
import type {z} from 'zod';

const DATA_DIRECTORY = new URL('data/', import.meta.url);

export function listDataFiles(directory: string): string[] {
  return readdirSync(new URL(directory, DATA_DIRECTORY))
    .sort()
    .map(fileName => `${directory}/${fileName}`);
}

export function readTextFile(path: string): string {
  return readFileSync(new URL(path, DATA_DIRECTORY), 'utf8');
}

export function readJsonFile<Value>(
  path: string,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(JSON.parse(readTextFile(path)));
  if (!result.success) {
    throw new Error(`Invalid sample file ${path}: ${result.error.message}`);
  }
  return result.data;
}
