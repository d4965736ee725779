import fc from 'fast-check';
import {
  CITIES,
  findCity,
  findNearestCity,
  getCityName,
  getStateName,
  searchCities,
} from '../../src/domain/cities';

describe('findCity', () => {
  it('finds a city by its hyphenated id', () => {
    expect(findCity('navi-mumbai')).toMatchObject({
      name: 'Navi Mumbai',
      stateCode: 'MH',
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findCity('atlantis')).toBeUndefined();
  });
});

describe('searchCities', () => {
  it.each([
    ['pun', 'pune'],
    ['  NAVI   mumbai ', 'navi-mumbai'],
    ['Bangalore', 'bengaluru'],
    ['gurgaon', 'gurugram'],
    ['vizag', 'visakhapatnam'],
    ['दिल्ली', 'delhi'],
    ['गाजियाबाद', 'ghaziabad'],
  ])('ranks the intended city first for "%s"', (text, expectedId) => {
    expect(searchCities(text)[0]?.id).toBe(expectedId);
  });

  it('ranks an exact name above a larger city that contains it', () => {
    expect(searchCities('salem')[0]?.id).toBe('salem');
    expect(searchCities('patan')[0]?.id).toBe('patan');
  });

  it('returns every city for blank text', () => {
    expect(searchCities('  ')).toEqual(CITIES);
  });

  it.each(['zzqx', '123', '.*'])('returns no city for "%s"', text => {
    expect(searchCities(text)).toEqual([]);
  });

  it('finds any city by its name in either language', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...CITIES),
        fc.constantFrom('en', 'hi'),
        (city, language) =>
          searchCities(getCityName(city, language)).includes(city),
      ),
      {seed: 1, numRuns: 50},
    );
  });
});

describe('findNearestCity', () => {
  const koregaonPark = {latitude: 18.5362, longitude: 73.8939};

  it('returns the city whose centre is nearest', () => {
    expect(findNearestCity(koregaonPark).id).toBe('pune');
  });

  it('considers only the given candidates', () => {
    const candidates = CITIES.filter(({id}) =>
      ['delhi', 'mumbai'].includes(id),
    );

    expect(findNearestCity(koregaonPark, candidates).id).toBe('mumbai');
  });
});

describe('localized names', () => {
  it('has a Hindi name for each of the 100 largest cities', () => {
    expect(CITIES.slice(0, 100).filter(city => !city.hindiName)).toEqual([]);
  });

  it('names a state in the requested language', () => {
    expect(getStateName('MH', 'en')).toBe('Maharashtra');
    expect(getStateName('MH', 'hi')).toBe('महाराष्ट्र');
  });

  it('has a state name for every city', () => {
    const citiesWithoutState = CITIES.filter(
      city => getStateName(city.stateCode, 'en') === city.stateCode,
    );

    expect(citiesWithoutState).toEqual([]);
  });
});
