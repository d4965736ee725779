import type {LocationResult} from '../../src/device/LocationProvider';

const PUNE_LOCATION: LocationResult = {
  status: 'located',
  coordinates: {latitude: 18.5204, longitude: 73.8567},
};

export function createFakeLocationProvider(
  initialResult: LocationResult = PUNE_LOCATION,
) {
  let result = initialResult;
  let requestCount = 0;

  return {
    requestLocation: async () => {
      requestCount += 1;
      return result;
    },
    getRequestCount: () => requestCount,
    setResult: (nextResult: LocationResult) => {
      result = nextResult;
    },
  };
}
