import type {DeviceInfo} from '../../src/device/DeviceInfo';

export function createFakeDeviceInfo(
  overrides: Partial<DeviceInfo> = {},
): DeviceInfo {
  return {
    appVersion: '1.0.0',
    languageCodes: ['en'],
    ...overrides,
  };
}
