import {z} from 'zod';
import {chargeType, rateBase} from '../db/schema/chargeRules.js';
import {idSchema} from '../http/fieldSchemas.js';

/** The three insurance charges are reported as one line. */
const lineTypeSchema = z.enum([
  'exShowroom',
  ...z
    .enum(chargeType.enumValues)
    .exclude(['ownDamage', 'thirdParty', 'insuranceGst']).options,
  'insurance',
]);

const lineItemSchema = z
  .object({
    chargeType: lineTypeSchema,
    amount: z
      .int()
      .nullable()
      .describe('Null without a rule or a specification that the line needs'),
    rate: z
      .object({percent: z.number(), base: z.enum(rateBase.enumValues)})
      .nullable()
      .describe('Set when the amount is exactly this percentage of its base'),
    isApproximate: z.boolean(),
  })
  .meta({id: 'QuoteLineItem'});

const rangeSchema = z.object({
  min: z.int(),
  max: z.int(),
  reason: z.enum(['missingTaxRule', 'missingSpecs']),
});

export const priceQuoteSchema = z
  .object({
    variantId: idSchema,
    city: z.string(),
    stateCode: z.string(),
    exShowroom: z.int(),
    rto: z.int().nullable(),
    insurance: z.int().nullable(),
    other: z.int().nullable(),
    onRoad: z.int().nullable(),
    onRoadRange: rangeSchema.nullable().describe('Set only if onRoad is null'),
    lineItems: z.array(lineItemSchema).describe('The amounts sum to onRoad'),
    checkedOn: z.iso
      .date()
      .nullable()
      .describe('The earliest check date among the rules applied'),
  })
  .meta({id: 'PriceQuote'});

export type LineItem = z.infer<typeof lineItemSchema>;
export type OnRoadRange = z.infer<typeof rangeSchema>;
export type PriceQuote = z.infer<typeof priceQuoteSchema>;
