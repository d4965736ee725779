import {Platform} from 'react-native';
import type {Schemas} from '../api/apiTypes';

/** Opens Apple Maps on iOS, and the user's choice of maps app on Android. */
export function createDirectionsUrl({lat, lng}: Schemas['DealerPin']): string {
  const position = `${lat},${lng}`;
  return Platform.OS === 'ios'
    ? `maps://?daddr=${position}`
    : `geo:${position}?q=${position}`;
}
