/** Read-only files from `bundled-assets/`, addressed by relative path. */
export interface BundledAssets {
  readText(relativePath: string): Promise<string>;
  readBase64(relativePath: string): Promise<string>;
  /** Returns the URI under which the web view loads `relativePath`. */
  getAssetUri(relativePath: string): string;
}
