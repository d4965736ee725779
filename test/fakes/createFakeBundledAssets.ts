import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {BundledAssets} from '../../src/device/BundledAssets';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../bundled-assets');

export function createFakeBundledAssets() {
  const readPaths: string[] = [];

  function readAsset(relativePath: string, encoding: 'utf8' | 'base64') {
    readPaths.push(relativePath);
    return readFile(path.join(ASSET_DIRECTORY, relativePath), encoding);
  }

  const bundledAssets: BundledAssets = {
    readText: relativePath => readAsset(relativePath, 'utf8'),
    readBase64: relativePath => readAsset(relativePath, 'base64'),
    getAssetUri: relativePath => `file:///android_asset/${relativePath}`,
  };

  return {...bundledAssets, readPaths};
}
