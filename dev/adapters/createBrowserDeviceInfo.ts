import {version} from '../../package.json';
import type {DeviceInfo} from '../../src/device/DeviceInfo';

const TABLET_MIN_EDGE = 600;

export function createBrowserDeviceInfo(): DeviceInfo {
  return {
    appVersion: version,
    languageCodes: navigator.languages.map(tag => tag.replace(/-.*/, '')),
  };
}
