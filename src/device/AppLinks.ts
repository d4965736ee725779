/** URLs that leave the app, and URLs that open it, always as `pahiya://<path>`. */
export interface AppLinks {
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  getInitialUrl(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
