import {z} from 'zod';
import {
  fuelSchema,
  vehicleTypeSchema,
} from '../../catalogue/catalogueSchemas.js';
import {
  bandMeasure,
  chargeType,
  rateBase,
  ruleConfidence,
} from '../../db/schema/chargeRules.js';
import {insuranceZone} from '../../db/schema/cities.js';
import {createTextSchema} from '../../http/fieldSchemas.js';
import {
  calendarDateSchema,
  createOptionalSchema,
} from '../staffFieldSchemas.js';

const amountSchema = z.int().min(0).max(100_000_000);
const boundSchema = createOptionalSchema(z.number().min(0).max(1e9));

export const stateCodeSchema = z
  .string()
  .regex(/^[A-Z]{2}$/, 'Must be a state code such as MH');

export const chargeRuleInputSchema = z.object({
  chargeType: z.enum(chargeType.enumValues),
  stateCode: createOptionalSchema(stateCodeSchema).describe(
    'Null applies to every state',
  ),
  insuranceZone: createOptionalSchema(z.enum(insuranceZone.enumValues)),
  vehicleType: vehicleTypeSchema,
  fuels: z.array(fuelSchema).min(1).max(fuelSchema.options.length),
  bandMeasure: z.enum(bandMeasure.enumValues).default('exShowroomPrice'),
  lowerBound: boundSchema.describe('Exclusive'),
  upperBound: boundSchema.describe('Inclusive'),
  ratePercent: z.number().min(0).max(100).default(0),
  rateBase: z.enum(rateBase.enumValues).default('exShowroomPrice'),
  flatAmount: amountSchema.default(0),
  minAmount: createOptionalSchema(amountSchema),
  maxAmount: createOptionalSchema(amountSchema),
  effectiveFrom: createOptionalSchema(calendarDateSchema),
  effectiveTo: createOptionalSchema(calendarDateSchema),
  source: createTextSchema(1, 1_000),
  confidence: z.enum(ruleConfidence.enumValues),
  checkedOn: calendarDateSchema,
});

export type ChargeRuleInput = z.infer<typeof chargeRuleInputSchema>;
