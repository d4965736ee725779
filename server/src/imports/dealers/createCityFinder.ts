import type {CityRow} from '../../cities/findCityOrThrow.js';
import type {Position} from '../../dealers/dealerQueries.js';
import {toKeyword} from '../csv/textKeys.js';

/**
 * Finds a city by its id, name or alias, optionally followed by its state. Of cities
 * that share a name, the dealer's `position` selects the nearest.
 */
export function createCityFinder(
  cities: CityRow[],
): (text: string, position: Position) => CityRow | undefined {
  const citiesByKeyword = new Map<string, CityRow[]>();
  for (const city of cities) {
    for (const name of [city.id, city.name, ...city.aliases]) {
      for (const state of ['', city.stateCode, city.stateName]) {
        const keyword = toKeyword(name + state);
        const matches = citiesByKeyword.get(keyword) ?? [];
        citiesByKeyword.set(keyword, [...matches, city]);
      }
    }
  }

  return (text, {lat, lng}) => {
    const getDistance = (city: CityRow): number =>
      Math.hypot(city.lat - lat, city.lng - lng);
    return citiesByKeyword
      .get(toKeyword(text))
      ?.toSorted((left, right) => getDistance(left) - getDistance(right))[0];
  };
}
