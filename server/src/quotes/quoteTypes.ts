import type {CityRow} from '../cities/findCityOrThrow.js';
import type {models, variants} from '../db/schema/catalogue.js';
import type {chargeRules} from '../db/schema/chargeRules.js';

export type ChargeRule = typeof chargeRules.$inferSelect;

/** Every fact that a quote depends on, apart from the rules. */
export interface Purchase
  extends
    Pick<
      typeof variants.$inferSelect,
      'fuel' | 'exShowroomPrice' | 'engineCc' | 'motorKw' | 'lengthMm'
    >,
    Pick<typeof models.$inferSelect, 'vehicleType'>,
    Pick<CityRow, 'stateCode' | 'insuranceZone'> {
  /** `YYYY-MM-DD` in India. */
  date: string;
  hasLoan: boolean;
}
