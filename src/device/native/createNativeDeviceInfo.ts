import {getVersion, isTablet} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import type {DeviceInfo} from '../DeviceInfo';

export function createNativeDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    isTablet: isTablet(),
    languageCodes: getLocales().map(locale => locale.languageCode),
  };
}
