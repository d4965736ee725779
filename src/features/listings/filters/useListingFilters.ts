import {useMemo, useState} from 'react';
import type {Schemas} from '../../../api/apiTypes';
import type {ListingFilters} from '../../../api/listingsApi';
import {citySelected} from '../../../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../store/storeHooks';

export interface ListingFilterState {
  filters: ListingFilters & {
    vehicleType: Schemas['VehicleType'];
    sort: Schemas['ListingSort'];
  };
  /** True if any filter other than the city is set. */
  isFiltered: boolean;
  changeFilters: (change: ListingFilters) => void;
  /** Keeps the city and the sort. */
  clearFilters: () => void;
  /** A city becomes the remembered one; undefined widens only this list. */
  changeCity: (cityId: string | undefined) => void;
}

export function useListingFilters(
  vehicleType: Schemas['VehicleType'],
  initialFilters: ListingFilters = {},
): ListingFilterState {
  const dispatch = useAppDispatch();
  const rememberedCityId = useAppSelector(state => state.preferences.cityId);
  const [ignoredCityId, setIgnoredCityId] = useState<string | null>(null);
  const [selection, setSelection] = useState(initialFilters);
  const city =
    rememberedCityId && rememberedCityId !== ignoredCityId
      ? rememberedCityId
      : undefined;
  const filters = useMemo(
    () => ({...selection, sort: selection.sort ?? 'newest', vehicleType, city}),
    [selection, vehicleType, city],
  );

  return {
    filters,
    isFiltered: Object.entries(selection).some(
      ([name, value]) => name !== 'sort' && value !== undefined,
    ),
    changeFilters: change => setSelection({...selection, ...change}),
    clearFilters: () => setSelection({sort: selection.sort}),
    changeCity: cityId => {
      setIgnoredCityId(cityId ? null : rememberedCityId);
      if (cityId) {
        dispatch(citySelected(cityId));
      }
    },
  };
}
