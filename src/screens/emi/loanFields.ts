import {formatRupees} from '../../domain/formatRupees';
import {
  getDownPaymentLimits,
  LOAN_LIMITS,
  type Limits,
  type LoanTerms,
} from '../../domain/loan/loanTerms';
import {parseDecimal} from '../../domain/parseDecimal';
import {parseInteger} from '../../domain/parseInteger';

const DOWN_PAYMENT_PERCENTS = listSteps(5, 95, 5);

export type LoanFieldName = keyof LoanTerms | 'downPayment';

export interface LoanFieldRules {
  unit: 'rupees' | 'percent' | 'months';
  limits: Limits;
  /** The slider's values, ascending. A typed value may lie between two. */
  stops: number[];
}

export const TERM_RULES: Record<keyof LoanTerms, LoanFieldRules> = {
  principal: {
    unit: 'rupees',
    limits: LOAN_LIMITS.principal,
    // The steps widen, so that scooter and small-car loans get most of the track.
    stops: [
      ...listSteps(LOAN_LIMITS.principal.min, 95_000, 5_000),
      ...listSteps(100_000, 975_000, 25_000),
      ...listSteps(1_000_000, 2_450_000, 50_000),
      ...listSteps(2_500_000, 9_500_000, 500_000),
      ...listSteps(10_000_000, LOAN_LIMITS.principal.max, 5_000_000),
    ],
  },
  annualRate: {
    unit: 'percent',
    limits: LOAN_LIMITS.annualRate,
    stops: listSteps(
      LOAN_LIMITS.annualRate.min,
      LOAN_LIMITS.annualRate.max,
      0.25,
    ),
  },
  months: {
    unit: 'months',
    limits: LOAN_LIMITS.months,
    stops: listSteps(LOAN_LIMITS.months.min, LOAN_LIMITS.months.max, 3),
  },
};

export function getDownPaymentRules(price: number): LoanFieldRules {
  const limits = getDownPaymentLimits(price);
  const innerStops = DOWN_PAYMENT_PERCENTS.map(percent =>
    Math.round((price * percent) / 100),
  ).filter(amount => amount > limits.min && amount < limits.max);
  return {
    unit: 'rupees',
    limits,
    stops: [limits.min, ...innerStops, limits.max],
  };
}

/** Returns null for text that is not a number within the field's limits. */
export function parseFieldText(
  text: string,
  {unit, limits}: LoanFieldRules,
): number | null {
  const value =
    unit === 'percent'
      ? parseDecimal(text.replace(/%\s*$/, ''))
      : parseInteger(text);
  return value !== null && value >= limits.min && value <= limits.max
    ? value
    : null;
}

export function formatFieldText(
  value: number,
  unit: LoanFieldRules['unit'],
): string {
  return unit === 'rupees' ? formatRupees(value) : String(value);
}

function listSteps(first: number, last: number, step: number): number[] {
  return Array.from(
    {length: (last - first) / step + 1},
    (_, index) => first + index * step,
  );
}
