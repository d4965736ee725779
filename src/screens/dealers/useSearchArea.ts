import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Coordinates} from '../../device/LocationProvider';
import {findCity, type City} from '../../domain/cities';
import {isWithinCoverage} from '../../domain/map/coverage';
import {useServices} from '../../hooks/useServices';
import {citySelected} from '../../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';

type LocationProblem = 'denied' | 'unavailable' | 'abroad';

export interface SearchArea {
  /** Undefined while the search is around `userLocation`, or has no area yet. */
  city?: City;
  userLocation?: Coordinates;
  isLocating: boolean;
  /** Set while the city picker is open. */
  cityPicker?: {locationProblem?: LocationProblem};
  locateUser(): void;
  selectCity(cityId: string): void;
  openCityPicker(): void;
  closeCityPicker(): void;
}

/**
 * Asks for the location on mount. A denial opens the city picker over the remembered
 * city. Any other failure can come seconds later, so it does so only without one.
 */
export function useSearchArea(): SearchArea {
  const {locationProvider} = useServices().device;
  const dispatch = useAppDispatch();
  const cityId = useAppSelector(state => state.preferences.cityId);
  const [userLocation, setUserLocation] = useState<Coordinates>();
  const [isNearby, setIsNearby] = useState(false);
  const [isLocating, setIsLocating] = useState(true);
  const [cityPicker, setCityPicker] = useState<SearchArea['cityPicker']>();
  // A slow result must not override a city that was chosen in the meantime.
  const selectionCount = useRef(0);

  async function requestLocation(hasFallbackCity: boolean): Promise<void> {
    const initialSelectionCount = selectionCount.current;
    setIsLocating(true);
    const result = await locationProvider.requestLocation();
    const isSuperseded = selectionCount.current !== initialSelectionCount;
    setIsLocating(false);

    if (result.status === 'located' && isWithinCoverage(result.coordinates)) {
      setUserLocation({...result.coordinates});
      setIsNearby(!isSuperseded);
    } else if (
      !isSuperseded &&
      (result.status === 'denied' || !hasFallbackCity)
    ) {
      setCityPicker({
        locationProblem: result.status === 'located' ? 'abroad' : result.status,
      });
    }
  }

  const requestInitialLocation = useEffectEvent(() =>
    requestLocation(Boolean(cityId)),
  );
  useEffect(() => {
    requestInitialLocation();
  }, []);

  return {
    city: cityId && !isNearby ? findCity(cityId) : undefined,
    userLocation,
    isLocating,
    cityPicker,
    locateUser: () => {
      if (!isLocating) {
        requestLocation(false);
      }
    },
    selectCity: selectedCityId => {
      selectionCount.current += 1;
      setIsNearby(false);
      dispatch(citySelected(selectedCityId));
    },
    openCityPicker: () => setCityPicker({}),
    closeCityPicker: () => setCityPicker(undefined),
  };
}
