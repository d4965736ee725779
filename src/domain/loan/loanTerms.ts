export interface LoanTerms {
  principal: number;
  /** Percent a year. */
  annualRate: number;
  months: number;
}

/** Both ends are inclusive. */
export interface Limits {
  min: number;
  max: number;
}

export const LOAN_LIMITS: Record<keyof LoanTerms, Limits> = {
  principal: {min: 10_000, max: 50_000_000},
  annualRate: {min: 0, max: 30},
  months: {min: 6, max: 96},
};

const DEFAULT_TERMS: LoanTerms = {
  principal: 500_000,
  annualRate: 9,
  months: 60,
};
const DEFAULT_FINANCED_RATIO = 0.8;

export function canFinancePrice(price: number): boolean {
  return Number.isSafeInteger(price) && price >= LOAN_LIMITS.principal.min;
}

/** With a `price`, the principal is what remains after the default down payment. */
export function getDefaultLoanTerms(price?: number): LoanTerms {
  if (price === undefined) {
    return DEFAULT_TERMS;
  }
  const {min, max} = LOAN_LIMITS.principal;
  const principal = Math.round(price * DEFAULT_FINANCED_RATIO);
  return {...DEFAULT_TERMS, principal: Math.min(Math.max(principal, min), max)};
}

/** The down payments on `price` that leave a principal within its limits. */
export function getDownPaymentLimits(price: number): Limits {
  const {min, max} = LOAN_LIMITS.principal;
  return {min: Math.max(0, price - max), max: price - min};
}
