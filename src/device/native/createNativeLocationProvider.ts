import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {
  LOCATION_TIMEOUT_MS,
  type LocationProvider,
  type LocationResult,
} from '../LocationProvider';

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

export function createNativeLocationProvider(): LocationProvider {
  // On Android the library's own request includes fine location, which the
  // manifest does not declare.
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    requestLocation: async () =>
      isAndroid && !(await requestCoarsePermission())
        ? {status: 'denied'}
        : readPosition(),
  };
}

function requestCoarsePermission(): Promise<boolean> {
  return PermissionsAndroid.request(
    'android.permission.ACCESS_COARSE_LOCATION',
  ).then(
    status => status === 'granted',
    () => false,
  );
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude}}) =>
        resolve({status: 'located', coordinates: {latitude, longitude}}),
      ({code, PERMISSION_DENIED}) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy: false,
        timeout: LOCATION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}
