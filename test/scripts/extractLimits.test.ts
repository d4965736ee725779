import {extractLimits} from '../../scripts/extractLimits';

test('lists only the properties that have bounds', () => {
  const limits = extractLimits({
    Review: {properties: {id: {}, text: {minLength: 20, maxLength: 500}}},
    Brand: {properties: {name: {}}},
  });

  expect(limits).toEqual({Review: {text: {minLength: 20, maxLength: 500}}});
});

test('omits the safe-integer bounds that zod adds', () => {
  const limits = extractLimits({
    Listing: {
      properties: {price: {minimum: 1, maximum: Number.MAX_SAFE_INTEGER}},
    },
  });

  expect(limits).toEqual({Listing: {price: {minimum: 1}}});
});

test('reads the bounds of a nullable property', () => {
  const limits = extractLimits({
    Profile: {properties: {name: {anyOf: [{maxLength: 60}, {type: 'null'}]}}},
  });

  expect(limits).toEqual({Profile: {name: {maxLength: 60}}});
});

test('includes the properties of an extended schema', () => {
  const limits = extractLimits({
    Draft: {properties: {photoUrls: {maxItems: 10}}},
    Listing: {allOf: [{$ref: '#/components/schemas/Draft'}]},
  });

  expect(limits.Listing).toEqual({photoUrls: {maxItems: 10}});
});
