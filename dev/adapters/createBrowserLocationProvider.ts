import {
  LOCATION_TIMEOUT_MS,
  type LocationProvider,
} from '../../src/device/LocationProvider';

export function createBrowserLocationProvider(): LocationProvider {
  return {
    requestLocation: () =>
      new Promise(resolve => {
        navigator.geolocation.getCurrentPosition(
          ({coords: {latitude, longitude}}) =>
            resolve({status: 'located', coordinates: {latitude, longitude}}),
          ({code, PERMISSION_DENIED}) =>
            resolve({
              status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
            }),
          {timeout: LOCATION_TIMEOUT_MS},
        );
      }),
  };
}
