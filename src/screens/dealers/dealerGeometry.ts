import {getDistance} from 'geolib';
import type {Schemas} from '../../api/apiTypes';
import type {Coordinates} from '../../device/LocationProvider';
import type {MapPin} from '../../domain/map/clusterPins';

export function toMapPin({id, name, lat, lng}: Schemas['DealerPin']): MapPin {
  return {id, name, latitude: lat, longitude: lng};
}

/** The straight-line distance. */
export function measureKilometres(
  origin: Coordinates,
  dealer: Schemas['DealerPin'],
): number {
  return getDistance(origin, toMapPin(dealer)) / 1000;
}
