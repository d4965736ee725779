import type {Readable} from 'node:stream';

export interface StoredFile {
  body: Readable;
  sizeBytes: number;
}

/** Immutable files under keys such as `editorial/<id>-480.webp`. */
export interface MediaStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null if `key` is absent. */
  readFile(key: string): Promise<StoredFile | null>;
  /** Resolves normally if `key` is absent. */
  deleteFile(key: string): Promise<void>;
}
