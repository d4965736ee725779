import {getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import type {DeviceInfo} from '../DeviceInfo';

export function createNativeDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    languageCodes: getLocales().map(locale => locale.languageCode),
  };
}
