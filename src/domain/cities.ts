import {getDistance} from 'geolib';
import cityRecords from '../assets/generated/cities.json';
import stateRecords from '../assets/generated/states.json';
import type {Coordinates} from '../device/LocationProvider';
import type {Language} from '../localization/createI18n';

export interface City extends Coordinates {
  id: string;
  name: string;
  hindiName?: string;
  stateCode: string;
  aliases?: string[];
}

/** In descending order of population. */
export const CITIES: readonly City[] = cityRecords;

const citiesById = new Map(CITIES.map(city => [city.id, city]));

export function findCity(id: string): City | undefined {
  return citiesById.get(id);
}

/**
 * Matches the English name, the Hindi name and the aliases. Exact matches come
 * first, then prefixes, then substrings, each by population. Blank text
 * returns every city.
 */
export function searchCities(text: string): readonly City[] {
  if (text.trim() === '') {
    return CITIES;
  }
  const query = normalizeName(text);
  if (query === '') {
    return [];
  }
  const candidates = CITIES.map(city => ({city, terms: getSearchTerms(city)}));
  const matchers = [
    (term: string) => term === query,
    (term: string) => term.startsWith(query),
    (term: string) => term.includes(query),
  ];
  const matches = matchers.flatMap(isMatch =>
    candidates.filter(({terms}) => terms.some(isMatch)).map(({city}) => city),
  );
  return [...new Set(matches)];
}

/** Searches `candidates`, which must not be empty. */
export function findNearestCity(
  coordinates: Coordinates,
  candidates: readonly City[] = CITIES,
): City {
  return candidates
    .map(city => ({city, distance: getDistance(coordinates, city)}))
    .reduce((nearest, next) =>
      next.distance < nearest.distance ? next : nearest,
    ).city;
}

/** Smaller cities have no Hindi name and keep their English one. */
export function getCityName(city: City, language: Language): string {
  return language === 'hi' ? (city.hindiName ?? city.name) : city.name;
}

export function getStateName(code: string, language: Language): string {
  const state = stateRecords.find(record => record.code === code);
  if (!state) {
    return code;
  }
  return language === 'hi' ? state.hindiName : state.name;
}

function getSearchTerms({name, hindiName, aliases = []}: City): string[] {
  return [name, hindiName ?? name, ...aliases].map(normalizeName);
}

/** Keeps Latin letters and Devanagari, less the nukta, which typists often omit. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\u093c|[^a-z\u0900-\u097f]/g, '');
}
