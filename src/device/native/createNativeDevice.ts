import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {DeviceServices} from '../DeviceServices';
import {AndroidDatePicker} from './AndroidDatePicker';
import {createNativeAppLinks} from './createNativeAppLinks';
import {createNativeBundledAssets} from './createNativeBundledAssets';
import {createNativeClipboard} from './createNativeClipboard';
import {createNativeDeviceInfo} from './createNativeDeviceInfo';
import {createNativeEventStream} from './createNativeEventStream';
import {createNativeFileSystem} from './createNativeFileSystem';
import {createNativeLocationProvider} from './createNativeLocationProvider';
import {createNativeMultipartEncoder} from './createNativeMultipartEncoder';
import {createNativeNetworkStatus} from './createNativeNetworkStatus';
import {createNativePhotoPicker} from './createNativePhotoPicker';
import {createNativePhotoResizer} from './createNativePhotoResizer';
import {createNativeSecureStorage} from './createNativeSecureStorage';
import {createNativeShareSheet} from './createNativeShareSheet';
import {IosDatePicker} from './IosDatePicker';
import {NativeWebView} from './NativeWebView';

export function createNativeDevice(apiBaseUrl: string): DeviceServices {
  const keyValueStorage = createAsyncStorage('pahiya');
  return {
    appLinks: createNativeAppLinks(),
    bundledAssets: createNativeBundledAssets(),
    clipboard: createNativeClipboard(),
    deviceInfo: createNativeDeviceInfo(),
    eventStream: createNativeEventStream(),
    fileSystem: createNativeFileSystem(),
    keyValueStorage,
    locationProvider: createNativeLocationProvider(),
    multipartEncoder: createNativeMultipartEncoder(),
    networkStatus: createNativeNetworkStatus(apiBaseUrl),
    photoPicker: createNativePhotoPicker(),
    photoResizer: createNativePhotoResizer(),
    secureStorage: createNativeSecureStorage(keyValueStorage),
    shareSheet: createNativeShareSheet(),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    WebView: NativeWebView,
  };
}
