export interface DownloadRequest {
  url: string;
  path: string;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number, totalBytes: number | null) => void;
}

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
}

/**
 * Files on the device, addressed by absolute path. `documentDirectory` changes
 * with each iOS update, so persist only paths relative to it.
 */
export interface FileSystem {
  /** Persistent. Directories created in it are excluded from backups. */
  documentDirectory: string;
  /** The operating system may empty it at any time. */
  cacheDirectory: string;
  /** Creates the directory and its parents if they are absent. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  hasPath(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /**
   * `source` is an absolute path or a URI from `PhotoPicker` or `PhotoResizer`.
   * `destinationPath` must not exist.
   */
  copyFile(source: string, destinationPath: string): Promise<void>;
  /** Moves a file or directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or directory tree; resolves if `path` is absent. */
  removePath(path: string): Promise<void>;
  /**
   * Rejects, leaving no file at `path`, on a status other than 200, a truncated
   * body, a timeout or an aborted `signal`.
   */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Returns the URI under which images and the web view load `path`. */
  getFileUri(path: string): string;
}
