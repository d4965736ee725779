import type {BundledAssets} from '../../src/device/BundledAssets';
import {fetchBlob} from './fetchBlob';
import {readBlobAsBase64} from './readBlobAsBase64';

export function createBrowserBundledAssets(): BundledAssets {
  return {
    readText: async relativePath =>
      (await fetchBlob(getAssetUri(relativePath))).text(),
    readBase64: async relativePath =>
      readBlobAsBase64(await fetchBlob(getAssetUri(relativePath))),
    getAssetUri,
  };
}

function getAssetUri(relativePath: string): string {
  return `${window.location.origin}/${relativePath}`;
}
