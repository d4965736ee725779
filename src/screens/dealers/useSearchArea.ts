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
 * Asks for the location on mount. Without a fix it uses the remembered city,
 * and opens the city picker if there is none.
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

  async function requestLocation(opensPickerOnFailure: boolean): Promise<void> {
    const initialSelectionCount = selectionCount.current;
    setIsLocating(true);
    const result = await locationProvider.requestLocation();
    const isSuperseded = selectionCount.current !== initialSelectionCount;
    setIsLocating(false);

    if (result.status === 'located' && isWithinCoverage(result.coordinates)) {
      setUserLocation({...result.coordinates});
      setIsNearby(!isSuperseded);
    } else if (opensPickerOnFailure && !isSuperseded) {
      setCityPicker({
        locationProblem: result.status === 'located' ? 'abroad' : result.status,
      });
    }
  }

  const requestInitialLocation = useEffectEvent(() => requestLocation(!cityId));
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
        requestLocation(true);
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
