export interface SharedFile {
  /** Absolute path under `FileSystem.cacheDirectory`; Android shares no other. */
  path: string;
  mimeType: string;
  message?: string;
}

/** The system share sheet. Dismissing it resolves normally. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareLink(link: {url: string; message: string}): Promise<void>;
}
