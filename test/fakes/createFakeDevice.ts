import type {DeviceServices} from '../../src/device/DeviceServices';
import {createFakeAppLinks} from './createFakeAppLinks';
import {createFakeBundledAssets} from './createFakeBundledAssets';
import {createFakeClipboard} from './createFakeClipboard';
import {createFakeDeviceInfo} from './createFakeDeviceInfo';
import {createFakeEventStream} from './createFakeEventStream';
import {
  createFakeFileSystem,
  type FakeFileSystem,
} from './createFakeFileSystem';
import {createFakeKeyValueStorage} from './createFakeKeyValueStorage';
import {createFakeLocationProvider} from './createFakeLocationProvider';
import {createFakeMultipartEncoder} from './createFakeMultipartEncoder';
import {createFakeNetworkStatus} from './createFakeNetworkStatus';
import {createFakePhotoPicker} from './createFakePhotoPicker';
import {createFakePhotoResizer} from './createFakePhotoResizer';
import {createFakeSecureStorage} from './createFakeSecureStorage';
import {createFakeShareSheet} from './createFakeShareSheet';
import {createFakeWebView} from './createFakeWebView';
import {FakeDatePicker} from './FakeDatePicker';

export type FakeDevice = ReturnType<typeof createDefaultFakes>;

/** To simulate an app restart, render the app again with the same device. */
export function createFakeDevice(
  overrides: Partial<FakeDevice> = {},
): FakeDevice {
  const fileSystem = overrides.fileSystem ?? createFakeFileSystem();
  return {...createDefaultFakes(fileSystem), ...overrides};
}

function createDefaultFakes(fileSystem: FakeFileSystem) {
  return {
    appLinks: createFakeAppLinks(),
    bundledAssets: createFakeBundledAssets(),
    clipboard: createFakeClipboard(),
    deviceInfo: createFakeDeviceInfo(),
    eventStream: createFakeEventStream(),
    fileSystem,
    keyValueStorage: createFakeKeyValueStorage(),
    locationProvider: createFakeLocationProvider(),
    multipartEncoder: createFakeMultipartEncoder(fileSystem),
    networkStatus: createFakeNetworkStatus(),
    photoPicker: createFakePhotoPicker(fileSystem),
    photoResizer: createFakePhotoResizer(fileSystem),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(fileSystem),
    DatePicker: FakeDatePicker,
    WebView: createFakeWebView(),
  } satisfies DeviceServices;
}
