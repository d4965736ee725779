import fc from 'fast-check';
import {formatRupees} from '../../../src/domain/formatRupees';
import {
  createEmptyValues,
  createValuesFromListing,
} from '../../../src/domain/listingForm/createFormValues';
import {parseListingForm} from '../../../src/domain/listingForm/parseListingForm';
import {buildFormValues} from '../../factories/listingForm';
import {buildListingDetail} from '../../factories/listings';

const CURRENT_YEAR = 2027;
const PROPERTY_OPTIONS = {seed: 3};

function parseValues(values) {
  return parseListingForm(buildFormValues(values), CURRENT_YEAR);
}

test('lists every missing field in the order of the form', () => {
  const {invalidFields} = parseListingForm(createEmptyValues(null), 2027);

  expect(invalidFields.join(' ')).toBe(
    'brand model transmission year kmDriven fuel owners city price',
  );
});

test.each([
  ['year', '1980', '1979'],
  ['year', '2027', '2028'],
  ['kmDriven', '0', '-1'],
  ['kmDriven', '9,99,999', '10,00,000'],
  ['price', '5000', '4999'],
  ['price', '5,00,00,000', '5,00,00,001'],
])('accepts %s %s but not %s', (name, validText, invalidText) => {
  expect(parseValues({[name]: validText}).invalidFields).toEqual([]);
  expect(parseValues({[name]: invalidText}).invalidFields).toEqual([name]);
});

test.each(['₹ 4,85,000', ' 485000 ', '४,८५,०००', '4.85 lakh'])(
  'reads the price "%s"',
  price => {
    expect(parseValues({price}).content.price).toBe(485_000);
  },
);

test('sends a typed name in place of an id', () => {
  const {content} = parseValues({model: {id: null, name: ' Getz '}});

  expect(content).toMatchObject({
    brandId: 'hyundai',
    customBrandName: null,
    modelId: null,
    customModelName: 'Getz',
  });
});

test('rejects a typed name that holds only spaces', () => {
  const {invalidFields} = parseValues({model: {id: null, name: '  '}});

  expect(invalidFields).toEqual(['model']);
});

test('accepts a price exactly when it is within the limits', () => {
  fc.assert(
    fc.property(fc.nat(60_000_000), price => {
      const {content} = parseValues({price: formatRupees(price)});
      const isValid = price >= 5_000 && price <= 50_000_000;
      expect(content?.price).toBe(isValid ? price : undefined);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns either content or invalid fields for any text', () => {
  const text = fc.string({unit: 'grapheme'});
  fc.assert(
    fc.property(
      fc.record({year: text, kmDriven: text, price: text}),
      values => {
        const {content, invalidFields} = parseValues(values);
        expect(content === null).toBe(invalidFields.length > 0);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("returns a listing's own numbers when its form is not edited", () => {
  const validNumbers = fc.record({
    year: fc.integer({min: 1980, max: CURRENT_YEAR}),
    kmDriven: fc.nat(999_999),
    price: fc.integer({min: 5_000, max: 50_000_000}),
  });
  fc.assert(
    fc.property(validNumbers, numbers => {
      const values = createValuesFromListing(buildListingDetail(numbers));
      expect(parseValues(values).content).toMatchObject(numbers);
    }),
    PROPERTY_OPTIONS,
  );
});
