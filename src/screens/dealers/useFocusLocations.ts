import {isPointWithinRadius} from 'geolib';
import {useState} from 'react';
import type {Schemas} from '../../api/apiTypes';
import type {Coordinates} from '../../device/LocationProvider';
import {toMapPin} from './dealerGeometry';
import type {SearchArea} from './useSearchArea';

const NEARBY_DEALER_COUNT = 5;
const CITY_DEALER_COUNT = 15;
/** Dealers further than this from the nearest one would zoom the map too far out. */
const MAX_SPREAD_METRES = 30_000;

/**
 * Returns the origin and its closest dealers. The array changes only for a new
 * origin or other dealers, so a refetch never undoes the user's panning.
 */
export function useFocusLocations(
  {city, userLocation}: SearchArea,
  dealers: Schemas['Dealer'][] | undefined,
): Coordinates[] {
  const origin = city ?? userLocation;
  const pins = dealers
    ?.slice(0, city ? CITY_DEALER_COUNT : NEARBY_DEALER_COUNT)
    .map(toMapPin);
  const dealerIds = pins?.map(pin => pin.id).join();
  const createFocus = () => ({
    origin,
    dealerIds,
    locations: origin ? [origin, ...omitOutliers(pins ?? [])] : [],
  });

  const [focus, setFocus] = useState(createFocus);
  if (origin !== focus.origin || (pins && dealerIds !== focus.dealerIds)) {
    setFocus(createFocus());
  }
  return focus.locations;
}

function omitOutliers(locations: Coordinates[]): Coordinates[] {
  const [nearest] = locations;
  return nearest
    ? locations.filter(location =>
        isPointWithinRadius(location, nearest, MAX_SPREAD_METRES),
      )
    : [];
}
