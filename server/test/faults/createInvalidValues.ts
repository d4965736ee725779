import {resolveSchema, type JsonSchema} from './openApiOperations.js';

export const UNKNOWN_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

const WRONG_TYPES = [undefined, null, true, [[]], {toString: 1}];
const INVALID_TEXTS = ['', 7, 'a\0b', 'a\ud800b', "%_\\':*&|!(", '__proto__'];
const INVALID_NUMBERS = ['7', -1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324];
const INVALID_DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'];

const INVALID_TEXTS_BY_FORMAT: Record<string, unknown[]> = {
  uuid: [UNKNOWN_ID, 'a\0b'],
  date: INVALID_DATES,
  'date-time': INVALID_DATES.map(date => `${date}T23:59:59.999Z`),
};

/**
 * Variations of `validValue` that each differ from it in one position. They include the
 * bounds and enum members that `schema` allows, which a later rule or column may not.
 */
export function createInvalidValues(
  schema: JsonSchema,
  validValue?: unknown,
): unknown[] {
  return [
    ...WRONG_TYPES,
    ...createTypedValues(resolveSchema(schema), validValue),
  ];
}

function createTypedValues(schema: JsonSchema, validValue: unknown): unknown[] {
  if (schema.enum) {
    return [...schema.enum, 'constructor'];
  }
  const [type] = [schema.type].flat();
  switch (type) {
    case 'object':
      return createObjects(schema, Object(validValue));
    case 'array':
      return createArrays(schema, Array.isArray(validValue) ? validValue : []);
    case 'integer':
    case 'number':
      return [...INVALID_NUMBERS, schema.minimum, schema.maximum];
    default:
      return (
        INVALID_TEXTS_BY_FORMAT[schema.format ?? ''] ?? [
          ...INVALID_TEXTS,
          createIncompressibleText(Math.min(schema.maxLength ?? 3_000, 3_000)),
        ]
      );
  }
}

function createObjects(
  {properties = {}, additionalProperties}: JsonSchema,
  validObject: Record<string, unknown>,
): unknown[] {
  const replaceProperty = (name: string, schema: JsonSchema) =>
    createInvalidValues(schema, validObject[name]).map(value => ({
      ...validObject,
      [name]: value,
    }));
  if (typeof additionalProperties !== 'object') {
    return Object.entries(properties).flatMap(([name, schema]) =>
      replaceProperty(name, schema),
    );
  }
  return Object.entries(validObject).flatMap(([name, value]) => [
    ...replaceProperty(name, additionalProperties),
    ...INVALID_TEXTS.map(invalidName => ({[invalidName]: value})),
  ]);
}

function createArrays(
  {items = {}}: JsonSchema,
  [validItem]: unknown[],
): unknown[] {
  return [
    [],
    [validItem, validItem],
    ...createInvalidValues(items, validItem).map(item => [item]),
  ];
}

/** Distinct three-byte characters, which exceed a B-tree entry's size soonest. */
function createIncompressibleText(length: number): string {
  return Array.from({length}, (_value, index) =>
    String.fromCharCode(0x4e00 + ((index * 7919) % 20_000)),
  ).join('');
}
