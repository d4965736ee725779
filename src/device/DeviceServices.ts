import type {ComponentType} from 'react';
import type {AppLinks} from './AppLinks';
import type {BundledAssets} from './BundledAssets';
import type {Clipboard} from './Clipboard';
import type {DatePickerProps} from './DatePickerProps';
import type {DeviceInfo} from './DeviceInfo';
import type {EventStream} from './EventStream';
import type {FileSystem} from './FileSystem';
import type {KeyValueStorage} from './KeyValueStorage';
import type {LocationProvider} from './LocationProvider';
import type {MultipartEncoder} from './MultipartEncoder';
import type {NetworkStatus} from './NetworkStatus';
import type {PhotoPicker} from './PhotoPicker';
import type {PhotoResizer} from './PhotoResizer';
import type {SecureStorage} from './SecureStorage';
import type {ShareSheet} from './ShareSheet';
import type {WebViewProps} from './WebViewProps';

/** Every device capability that the app uses. The entry point supplies them. */
export interface DeviceServices {
  appLinks: AppLinks;
  bundledAssets: BundledAssets;
  clipboard: Clipboard;
  deviceInfo: DeviceInfo;
  eventStream: EventStream;
  fileSystem: FileSystem;
  keyValueStorage: KeyValueStorage;
  locationProvider: LocationProvider;
  multipartEncoder: MultipartEncoder;
  networkStatus: NetworkStatus;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
