import fc from 'fast-check';
import {calculateRepayment} from '../../src/domain/loan/calculateRepayment';
import {
  getDefaultLoanTerms,
  LOAN_LIMITS,
  type LoanTerms,
} from '../../src/domain/loan/loanTerms';

const termsArbitrary = fc.record({
  principal: fc.integer(LOAN_LIMITS.principal),
  annualRate: fc.integer({min: 0, max: 3000}).map(value => value / 100),
  months: fc.integer(LOAN_LIMITS.months),
});

function assertForAllTerms(assertion: (terms: LoanTerms) => void) {
  fc.assert(fc.property(termsArbitrary, assertion), {seed: 1});
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

test('derives the totals from the unrounded EMI', () => {
  expect(
    calculateRepayment({principal: 500_000, annualRate: 9, months: 60}),
  ).toMatchObject({emi: 10_379, totalInterest: 122_751, totalPayable: 622_751});
});

test.each([0, 1e-15])('divides evenly at a rate of %d', annualRate => {
  expect(
    calculateRepayment({principal: 60_000, annualRate, months: 12}),
  ).toMatchObject({emi: 5_000, totalInterest: 0, totalPayable: 60_000});
});

test('gives a partial last year its own row', () => {
  const terms = {principal: 180_000, annualRate: 0, months: 18};

  expect(calculateRepayment(terms).years).toEqual([
    {year: 1, principal: 120_000, interest: 0, balance: 60_000},
    {year: 2, principal: 60_000, interest: 0, balance: 0},
  ]);
});

test('rounds the standard EMI formula to a rupee', () => {
  assertForAllTerms(terms => {
    const rate = terms.annualRate / 1200;
    const growth = (1 + rate) ** terms.months;
    const expected =
      rate === 0
        ? terms.principal / terms.months
        : (terms.principal * rate * growth) / (growth - 1);

    expect(Math.abs(calculateRepayment(terms).emi - expected)).toBeLessThan(
      0.501,
    );
  });
});

test('the years sum to the principal and the total interest', () => {
  assertForAllTerms(terms => {
    const {years, totalInterest} = calculateRepayment(terms);

    expect(sumValues(years.map(row => row.principal))).toBe(terms.principal);
    expect(sumValues(years.map(row => row.interest))).toBe(totalInterest);
  });
});

test('no year has a negative amount', () => {
  assertForAllTerms(terms => {
    const amounts = calculateRepayment(terms).years.flatMap(Object.values);

    expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
  });
});

test('a higher rate never lowers the EMI', () => {
  assertForAllTerms(terms => {
    const higherTerms = {...terms, annualRate: terms.annualRate + 0.01};

    expect(calculateRepayment(higherTerms).emi).toBeGreaterThanOrEqual(
      calculateRepayment(terms).emi,
    );
  });
});

test.each([
  [1_000_000, 800_000],
  [11_000, 10_000],
  [90_000_000, 50_000_000],
])('the default loan on a price of %i is %i', (price, principal) => {
  expect(getDefaultLoanTerms(price).principal).toBe(principal);
});
