import {arrayContains, asc, sql} from 'drizzle-orm';
import {z} from 'zod';
import {
  fuelSchema,
  vehicleTypeSchema,
} from '../../catalogue/catalogueSchemas.js';
import {chargeRules} from '../../db/schema/chargeRules.js';
import {idSchema} from '../../http/fieldSchemas.js';
import {defineResource} from '../resources/defineResource.js';
import {matchIfSet} from '../resources/sqlFragments.js';
import {
  chargeRuleInputSchema,
  stateCodeSchema,
} from './chargeRuleInputSchema.js';

export const chargeRuleResource = defineResource({
  name: 'charge-rules',
  singularName: 'ChargeRule',
  pluralName: 'ChargeRules',
  table: chargeRules,
  itemSchema: chargeRuleInputSchema
    .required()
    .extend({id: idSchema, version: z.int()})
    .meta({id: 'StaffChargeRule'}),
  selectItems: executor => executor.select().from(chargeRules).$dynamic(),
  filterSchema: z.object({
    chargeType: chargeRuleInputSchema.shape.chargeType.optional(),
    stateCode: stateCodeSchema.optional(),
    vehicleType: vehicleTypeSchema.optional(),
    fuel: fuelSchema.optional(),
    confidence: chargeRuleInputSchema.shape.confidence.optional(),
  }),
  matchFilter: filter => [
    matchIfSet(chargeRules.chargeType, filter.chargeType),
    matchIfSet(chargeRules.stateCode, filter.stateCode),
    matchIfSet(chargeRules.vehicleType, filter.vehicleType),
    filter.fuel && arrayContains(chargeRules.fuels, [filter.fuel]),
    matchIfSet(chargeRules.confidence, filter.confidence),
  ],
  searchColumns: [
    chargeRules.stateCode,
    chargeRules.chargeType,
    chargeRules.source,
  ],
  sortExpressions: {
    chargeType: chargeRules.chargeType,
    stateCode: chargeRules.stateCode,
    vehicleType: chargeRules.vehicleType,
    effectiveFrom: chargeRules.effectiveFrom,
    checkedOn: chargeRules.checkedOn,
  },
  defaultOrder: [
    asc(chargeRules.stateCode),
    asc(chargeRules.chargeType),
    asc(chargeRules.vehicleType),
    asc(chargeRules.fuels),
    sql`${chargeRules.lowerBound} NULLS FIRST`,
  ],
});
