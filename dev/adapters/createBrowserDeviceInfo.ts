import {version} from '../../package.json';
import type {DeviceInfo} from '../../src/device/DeviceInfo';

export function createBrowserDeviceInfo(): DeviceInfo {
  return {
    appVersion: version,
    languageCodes: navigator.languages.map(tag => tag.replace(/-.*/, '')),
  };
}
