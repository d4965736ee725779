import {hasFormChanges} from '../../../src/domain/listingForm/hasFormChanges';
import {buildFormValues} from '../../factories/listingForm';

const front = {id: 'front', path: 'front.jpg', url: null};
const rear = {id: 'rear', path: 'rear.jpg', url: null};
const initialValues = buildFormValues({photos: [front, rear]});

test.each([
  ['digit grouping', {price: '485000'}],
  ['outer spaces', {description: '  '}],
  ['a finished upload', {photos: [{...front, url: '/media/a.jpg'}, rear]}],
])('ignores %s', (_title, change) => {
  expect(hasFormChanges({...initialValues, ...change}, initialValues)).toBe(
    false,
  );
});

test.each([
  {vehicleType: 'bike'},
  {brand: null},
  {model: {id: null, name: 'Creta'}},
  {variant: {id: 'creta-e', name: 'E'}},
  {transmission: 'automatic'},
  {year: '20'},
  {kmDriven: ''},
  {fuel: 'cng'},
  {owners: 2},
  {city: 'delhi'},
  {price: '4,80,000'},
  {photos: [rear, front]},
  {description: 'New tyres'},
  {contactPreference: 'chatAndCall'},
] as const)('detects %j', change => {
  expect(hasFormChanges({...initialValues, ...change}, initialValues)).toBe(
    true,
  );
});
