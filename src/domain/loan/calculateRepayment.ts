import type {LoanTerms} from './loanTerms';

const MONTHS_PER_YEAR = 12;

export interface RepaymentYear {
  /** Counts from 1. The last year may be shorter than 12 months. */
  year: number;
  principal: number;
  interest: number;
  /** The principal outstanding at the end of the year. */
  balance: number;
}

export interface Repayment {
  emi: number;
  totalInterest: number;
  totalPayable: number;
  years: RepaymentYear[];
}

/** Returns whole rupees. The totals use the unrounded EMI, and the years sum to them. */
export function calculateRepayment({
  principal,
  annualRate,
  months,
}: LoanTerms): Repayment {
  const monthlyRate = annualRate / 1200;
  const emi = principal / getAnnuityFactor(monthlyRate, months);

  // Each year is a difference of rounded running totals, so rounding errors cannot add up.
  function getTotalsAfter(yearCount: number): {
    balance: number;
    interest: number;
  } {
    const paidMonths = Math.min(yearCount * MONTHS_PER_YEAR, months);
    const balance = emi * getAnnuityFactor(monthlyRate, months - paidMonths);
    const interest = emi * paidMonths - (principal - balance);
    return {
      balance: Math.round(balance),
      interest: Math.max(0, Math.round(interest)),
    };
  }

  const yearCount = Math.ceil(months / MONTHS_PER_YEAR);
  const years = Array.from({length: yearCount}, (_, index) => {
    const opening = getTotalsAfter(index);
    const closing = getTotalsAfter(index + 1);
    return {
      year: index + 1,
      principal: opening.balance - closing.balance,
      interest: closing.interest - opening.interest,
      balance: closing.balance,
    };
  });
  const totalInterest = getTotalsAfter(yearCount).interest;
  return {
    emi: Math.round(emi),
    totalInterest,
    totalPayable: principal + totalInterest,
    years,
  };
}

/**
 * The present value of `months` payments of one rupee: (1 − (1 + r)^−n) / r.
 * `expm1` and `log1p` keep it accurate for a rate near zero.
 */
function getAnnuityFactor(monthlyRate: number, months: number): number {
  return monthlyRate === 0
    ? months
    : -Math.expm1(-months * Math.log1p(monthlyRate)) / monthlyRate;
}
