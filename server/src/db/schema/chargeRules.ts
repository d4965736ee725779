import {sql} from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {id, version} from '../columns.js';
import {insuranceZone} from './cities.js';
import {fuel, vehicleType} from './enums.js';

export const chargeType = pgEnum('charge_type', [
  'roadTax',
  'cess',
  'stateFee',
  'parkingFee',
  'registration',
  'smartCard',
  'numberPlate',
  'hypothecation',
  'tcs',
  'fastag',
  'ownDamage',
  'thirdParty',
  'insuranceGst',
]);

export const bandMeasure = pgEnum('band_measure', [
  'exShowroomPrice',
  'engineCc',
  'motorKw',
]);

/** The amount to which a rule's `ratePercent` applies. */
export const rateBase = pgEnum('rate_base', [
  'exShowroomPrice',
  'preGstPrice',
  'insuredValue',
  'roadTax',
  'premium',
]);

/** `secondHand` and `unverified` make a line of the quote approximate. */
export const ruleConfidence = pgEnum('rule_confidence', [
  'sourced',
  'derived',
  'secondHand',
  'unverified',
]);

/** One band of one charge: `ratePercent` of `rateBase` plus `flatAmount`, within the limits. */
export const chargeRules = pgTable(
  'charge_rules',
  {
    id: id(),
    chargeType: chargeType().notNull(),
    /** Null applies to every state. */
    stateCode: text(),
    /** Null applies to every zone. */
    insuranceZone: insuranceZone(),
    vehicleType: vehicleType().notNull(),
    fuels: fuel().array().notNull(),
    bandMeasure: bandMeasure().notNull().default('exShowroomPrice'),
    /** Exclusive; null is unbounded. */
    lowerBound: doublePrecision(),
    /** Inclusive; null is unbounded. */
    upperBound: doublePrecision(),
    ratePercent: doublePrecision().notNull().default(0),
    rateBase: rateBase().notNull().default('exShowroomPrice'),
    flatAmount: integer().notNull().default(0),
    minAmount: integer(),
    maxAmount: integer(),
    /** Inclusive dates in India; null is unbounded. */
    effectiveFrom: date(),
    effectiveTo: date(),
    source: text().notNull(),
    confidence: ruleConfidence().notNull(),
    checkedOn: date().notNull(),
    version: version(),
  },
  table => [
    check(
      'charge_rules_road_tax_state',
      sql`${table.chargeType} <> 'roadTax' OR ${table.stateCode} IS NOT NULL`,
    ),
    check('charge_rules_fuels', sql`cardinality(${table.fuels}) > 0`),
    check('charge_rules_band', sql`${table.lowerBound} < ${table.upperBound}`),
    check('charge_rules_rate', sql`${table.ratePercent} BETWEEN 0 AND 100`),
    check(
      'charge_rules_rate_base',
      sql`(${table.rateBase} <> 'roadTax' OR ${table.chargeType} = 'cess') AND (${table.rateBase} <> 'premium' OR ${table.chargeType} = 'insuranceGst')`,
    ),
    check(
      'charge_rules_amounts',
      sql`least(${table.flatAmount}, ${table.minAmount}, ${table.maxAmount}) >= 0 AND ${table.minAmount} <= ${table.maxAmount}`,
    ),
    check(
      'charge_rules_dates',
      sql`${table.effectiveFrom} <= ${table.effectiveTo}`,
    ),
  ],
);
