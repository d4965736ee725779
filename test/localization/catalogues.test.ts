import {englishCatalogue} from '../../src/localization/englishCatalogue';
import {hindiCatalogue} from '../../src/localization/hindiCatalogue';

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(
  catalogue: object,
  prefix = '',
): Array<[string, string[]]> {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/\{\{.*?\}\}|<\/?\w+>/g) ?? []).sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('has the same keys and placeholders in Hindi as in English', () => {
  expect(Object.fromEntries(listPlaceholders(hindiCatalogue))).toEqual(
    Object.fromEntries(listPlaceholders(englishCatalogue)),
  );
});
