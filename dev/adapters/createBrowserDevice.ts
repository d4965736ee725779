import type {DeviceServices} from '../../src/device/DeviceServices';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserWebView} from './BrowserWebView';
import {createBrowserAppLinks} from './createBrowserAppLinks';
import {createBrowserBundledAssets} from './createBrowserBundledAssets';
import {createBrowserClipboard} from './createBrowserClipboard';
import {createBrowserDeviceInfo} from './createBrowserDeviceInfo';
import {createBrowserFileSystem} from './createBrowserFileSystem';
import {createBrowserKeyValueStorage} from './createBrowserKeyValueStorage';
import {createBrowserLocationProvider} from './createBrowserLocationProvider';
import {createBrowserMultipartEncoder} from './createBrowserMultipartEncoder';
import {createBrowserNetworkStatus} from './createBrowserNetworkStatus';
import {createBrowserPhotoPicker} from './createBrowserPhotoPicker';
import {createBrowserPhotoResizer} from './createBrowserPhotoResizer';
import {createBrowserSecureStorage} from './createBrowserSecureStorage';
import {createBrowserShareSheet} from './createBrowserShareSheet';
import {createFetchEventStream} from './createFetchEventStream';

/** File URIs load only after `registerFileServiceWorker` has resolved. */
export function createBrowserDevice(): DeviceServices {
  const fileSystem = createBrowserFileSystem();
  return {
    appLinks: createBrowserAppLinks(),
    bundledAssets: createBrowserBundledAssets(),
    clipboard: createBrowserClipboard(),
    deviceInfo: createBrowserDeviceInfo(),
    eventStream: createFetchEventStream(),
    fileSystem,
    keyValueStorage: createBrowserKeyValueStorage(),
    locationProvider: createBrowserLocationProvider(),
    multipartEncoder: createBrowserMultipartEncoder(),
    networkStatus: createBrowserNetworkStatus(),
    photoPicker: createBrowserPhotoPicker(),
    photoResizer: createBrowserPhotoResizer(),
    secureStorage: createBrowserSecureStorage(),
    shareSheet: createBrowserShareSheet(fileSystem),
    DatePicker: BrowserDatePicker,
    WebView: BrowserWebView,
  };
}
