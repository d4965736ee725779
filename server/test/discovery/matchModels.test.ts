import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createModelIndex} from '../../src/discovery/createModelIndex.js';
import {matchModels} from '../../src/discovery/matchModels.js';
import {parseSearchText} from '../../src/discovery/parseSearchText.js';
import {BODY_TYPES} from '../../src/staff/catalogue/bodyTypes.js';

const models = [
  ['Maruti Suzuki', 'Swift', 'hatchback'],
  ['Maruti Suzuki', 'Wagon R', 'hatchback'],
  ['Maruti Suzuki', 'Baleno', 'hatchback'],
  ['Hyundai', 'i20', 'hatchback'],
  ['Hyundai', 'Creta', 'suv'],
  ['Kia', 'Seltos', 'suv'],
  ['Mahindra', 'XUV700', 'suv'],
  ['Mahindra', 'XUV 3XO', 'suv'],
  ['Mahindra', 'Scorpio-N', 'suv'],
  ['Toyota', 'Fortuner', 'suv'],
  ['Škoda', 'Slavia', 'sedan'],
  ['Royal Enfield', 'Classic 350', 'cruiser'],
  ['Royal Enfield', 'Hunter 350', 'street'],
  ['Honda', 'Activa 6G', 'scooter'],
  ['Ather', 'Rizta', 'scooter', 'electric'],
  ['Honda', 'City', 'sedan'],
].map(([brandName, name, bodyType, fuel = 'petrol']) => ({
  id: name,
  brandName,
  name,
  bodyType,
  vehicleType: BODY_TYPES.car.some(type => type === bodyType) ? 'car' : 'bike',
  fuels: [fuel],
}));

const index = createModelIndex(models);

function findNames(text: string) {
  return matchModels(index, parseSearchText(text).words);
}

test.each([
  ['swfit', ['Swift']],
  ['maruti swift', ['Swift']],
  ['  SWIFT, maruti ', ['Swift']],
  ['maruthi swift', ['Swift']],
  ['swift vxi price', ['Swift']],
  ['wagonr', ['Wagon R']],
  ['wagon-r', ['Wagon R']],
  ['bale no', ['Baleno']],
  ['xuv 700', ['XUV700']],
  ['xuv ७००', ['XUV700']],
  ['xuv3xo', ['XUV 3XO']],
  ['xuv', ['XUV700', 'XUV 3XO']],
  ['i 20', ['i20']],
  ['i20 sportz', ['i20']],
  ['scorpio n', ['Scorpio-N']],
  ['fortunar', ['Fortuner']],
  ['skoda', ['Slavia']],
  ['cre', ['Creta']],
  ['creta 2019', ['Creta']],
  ['creta vs seltos', ['Creta', 'Seltos']],
  ['enfield', ['Classic 350', 'Hunter 350']],
  ['royalenfield hunter', ['Hunter 350']],
  ['scooter', ['Activa 6G', 'Rizta']],
  ['electric', ['Rizta']],
  ['electric scooter', ['Rizta']],
  ['electric swift', ['Swift']],
  ['honda cars', ['City']],
  ['swfit vxi', ['Swift']],
  ['क्रेटा', ['Creta']],
  ['मारुति स्विफ्ट', ['Swift']],
  ['बलेनो की कीमत', ['Baleno']],
  ['वैगनआर', ['Wagon R']],
  ['फॉर्च्यूनर', ['Fortuner']],
  ['महिंद्रा xuv 700', ['XUV700']],
  ['रॉयल एनफ़ील्ड क्लासिक ३५०', ['Classic 350']],
])('matches "%s"', (text, expectedNames) => {
  expect(findNames(text)).toEqual(expectedNames);
});

test.each([
  'zzqx',
  'asdfgh',
  'lorem ipsum',
  '??',
  '%%',
  '2019',
  'qwerty 350',
  'electric zzqx',
  'weather today',
  'नमस्ते',
  'की कीमत',
])('matches nothing for "%s"', text => {
  expect(findNames(text)).toEqual([]);
});

test('finds a model from every prefix of its full name', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...models),
      fc.integer({min: 2, max: 30}),
      (model, length) => {
        const text = `${model.brandName} ${model.name}`.slice(0, length);
        expect(findNames(text)).toContain(model.name);
      },
    ),
  );
});

test('finds a model after any two adjacent letters are swapped', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Swift', 'Baleno', 'Creta', 'Seltos', 'Fortuner'),
      fc.nat(),
      (name, seed) => {
        const letters = [...name];
        const start = seed % (letters.length - 1);
        letters.splice(start, 2, letters[start + 1], letters[start]);
        expect(findNames(letters.join(''))).toContain(name);
      },
    ),
  );
});
