import {z} from 'zod';
import {parsePrice, parseQuantity} from './parseNumbers.js';
import {toKeyword} from './textKeys.js';

const NO_VALUE_PATTERN = /^(?:[-–—]+|0|#?n\/?a|nan|nil|none|null)$/i;

export const priceCellSchema = createCellSchema(
  parsePrice,
  'Must be one price in whole rupees, such as 549000, Rs. 5,49,000 or 5.49 Lakh',
);

export const vehicleTypeCellSchema = createChoiceCellSchema({
  car: ['cars', 'four-wheeler', '4-wheeler'],
  bike: ['bikes', 'motorcycle', 'scooter', 'two-wheeler', '2-wheeler'],
});

/** A spreadsheet that takes a phone number for a number adds `.0` or an exponent. */
export const phoneCellSchema = z
  .string()
  .refine(
    text => !/\de\+?\d/i.test(text),
    'The spreadsheet has dropped digits. Format the column as text and type the number again',
  )
  .transform(text => text.replace(/\.0+$/, ''));

/** A number, optionally followed by one of `units`. The first names the column's unit. */
export function createQuantityCellSchema(units: string[]) {
  const acceptedUnits = ['', ...units].map(toUnitKey);
  return createCellSchema(text => {
    const quantity = parseQuantity(text);
    return quantity && acceptedUnits.includes(toUnitKey(quantity.unit))
      ? quantity.amount
      : undefined;
  }, `Must be one number in ${units[0]}`);
}

/** Accepts each key of `synonymsByChoice` and its synonyms. */
export function createChoiceCellSchema<Choice extends string>(
  synonymsByChoice: Record<Choice, string[]>,
) {
  const choices = Object.keys(synonymsByChoice) as Choice[];
  const choicesByKeyword = new Map(
    choices.flatMap(choice =>
      [choice, ...synonymsByChoice[choice]].map(
        text => [toKeyword(text), choice] as const,
      ),
    ),
  );
  return createCellSchema(
    text => choicesByKeyword.get(toKeyword(text)),
    `Must be one of ${choices.join(', ')}`,
  );
}

/** Treats `-`, `0` and `N/A` like an empty cell. */
export function createOptionalCellSchema<Value>(
  schema: z.ZodType<Value, string>,
) {
  return z
    .string()
    .transform(text => (NO_VALUE_PATTERN.test(text) ? undefined : text))
    .pipe(schema.optional())
    .optional();
}

function createCellSchema<Value>(
  parseText: (text: string) => Value | undefined,
  message: string,
) {
  return z.string().transform((text, refinement) => {
    const value = parseText(text);
    if (value === undefined) {
      refinement.addIssue({code: 'custom', message, input: text});
      return z.NEVER;
    }
    return value;
  });
}

function toUnitKey(unit: string): string {
  return unit.toLowerCase().replace(/[. ]/g, '');
}
