import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {BundledAssets} from '../BundledAssets';
import {createFileUri} from './createFileUri';

/** Gradle merges the directory into the APK's assets; Xcode copies it whole. */
export function createNativeBundledAssets(): BundledAssets {
  if (Platform.OS === 'android') {
    return {
      readText: path => readFileAssets(path, 'utf8'),
      readBase64: path => readFileAssets(path, 'base64'),
      getAssetUri: path => createFileUri(`/android_asset/${path}`),
    };
  }
  const directory = `${MainBundlePath}/bundled-assets`;
  return {
    readText: path => readFile(`${directory}/${path}`, 'utf8'),
    readBase64: path => readFile(`${directory}/${path}`, 'base64'),
    getAssetUri: path => createFileUri(`${directory}/${path}`),
  };
}
