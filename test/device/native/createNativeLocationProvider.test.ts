import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {createNativeLocationProvider} from '../../../src/device/native/createNativeLocationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const errorCodes = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};

afterEach(() => jest.restoreAllMocks());

test('reports a refusal of coarse permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('never_ask_again');

  const result = await createNativeLocationProvider().requestLocation();

  expect(result).toEqual({status: 'denied'});
  expect(request).toHaveBeenCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
] as const)('resolves the error %s as %s', async (errorName, status) => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(async (_onSuccess, onError) =>
      onError?.({...errorCodes, code: errorCodes[errorName], message: ''}),
    );

  expect(await createNativeLocationProvider().requestLocation()).toEqual({
    status,
  });
});
