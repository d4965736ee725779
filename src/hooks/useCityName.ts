import {useCallback} from 'react';
import {findCity, getCityName} from '../domain/cities';
import {useLanguage} from './useLanguage';

/** Returns a function that gives a city's name, by id, in the current language. */
export function useCityName(): (cityId: string) => string {
  const language = useLanguage();
  return useCallback(
    cityId => {
      const city = findCity(cityId);
      return city ? getCityName(city, language) : cityId;
    },
    [language],
  );
}
