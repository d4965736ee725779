import {eq, ne} from 'drizzle-orm';
import type {Transaction} from '../../db/database.js';
import {getViolatedConstraint} from '../../db/databaseErrors.js';
import {chargeRules} from '../../db/schema/chargeRules.js';
import {cities} from '../../db/schema/cities.js';
import {upsertRows} from '../../db/upsertRows.js';
import {ApiError, createFieldError} from '../../http/ApiError.js';
import {createWriteRoutes} from '../resources/createWriteRoutes.js';
import {expectedVersionSchema} from '../staffFieldSchemas.js';
import {areRulesAmbiguous} from './areRulesAmbiguous.js';
import {
  chargeRuleInputSchema,
  type ChargeRuleInput,
} from './chargeRuleInputSchema.js';
import {chargeRuleResource} from './chargeRuleResource.js';

const FIELD_ERRORS_BY_CHECK: Record<string, [field: string, message: string]> =
  {
    charge_rules_road_tax_state: ['stateCode', 'Road tax needs a state'],
    charge_rules_band: ['upperBound', 'Must be above the lower bound'],
    charge_rules_rate_base: [
      'rateBase',
      'Only a cess is charged on road tax, and only insurance GST on the premium',
    ],
    charge_rules_amounts: ['maxAmount', 'Must be at least the minimum amount'],
    charge_rules_dates: ['effectiveTo', 'Must not be before the start date'],
  };

export const chargeRuleWriteRoutes = createWriteRoutes(chargeRuleResource, {
  createSchema: chargeRuleInputSchema.meta({id: 'CreateChargeRuleRequest'}),
  updateSchema: chargeRuleInputSchema
    .extend({expectedVersion: expectedVersionSchema})
    .meta({id: 'UpdateChargeRuleRequest'}),
  getLabel: describeRule,
  async saveRecord(tx, values) {
    await assertStateExists(tx, values.stateCode);
    await upsertRows(tx, chargeRules, [values]).catch(reportCheckViolation);
    await assertUnambiguous(tx, values);
  },
});

function describeRule(rule: ChargeRuleInput): string {
  const band = `${rule.bandMeasure} ${rule.lowerBound ?? 0} to ${rule.upperBound ?? 'any'}`;
  return `${rule.stateCode ?? 'National'} ${rule.chargeType}, ${rule.fuels.join('/')} ${rule.vehicleType}, ${band}`;
}

async function assertStateExists(
  tx: Transaction,
  stateCode: string | null,
): Promise<void> {
  if (
    stateCode &&
    !(await tx.$count(cities, eq(cities.stateCode, stateCode)))
  ) {
    throw createFieldError('stateCode', 'NOT_FOUND', 'No state has this code');
  }
}

function reportCheckViolation(error: unknown): never {
  const fieldError = FIELD_ERRORS_BY_CHECK[getViolatedConstraint(error) ?? ''];
  if (!fieldError) {
    throw error;
  }
  const [fieldName, message] = fieldError;
  throw createFieldError(fieldName, 'INVALID', message);
}

async function assertUnambiguous(
  tx: Transaction,
  rule: ChargeRuleInput & {id: string},
): Promise<void> {
  const otherRules = await tx
    .select()
    .from(chargeRules)
    .where(ne(chargeRules.id, rule.id));
  const conflictingRule = otherRules.find(otherRule =>
    areRulesAmbiguous(rule, otherRule),
  );
  if (conflictingRule) {
    throw new ApiError(
      'ALREADY_EXISTS',
      `The rule overlaps "${describeRule(conflictingRule)}", which starts on the same date. Change the band, the fuels or the start date`,
    );
  }
}
