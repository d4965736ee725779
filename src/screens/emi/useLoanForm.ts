import {useState} from 'react';
import {formatRupees} from '../../domain/formatRupees';
import {getDefaultLoanTerms, type LoanTerms} from '../../domain/loan/loanTerms';
import type {LoanFieldProps} from './LoanField';
import {
  getDownPaymentRules,
  parseFieldText,
  TERM_RULES,
  type LoanFieldName,
  type LoanFieldRules,
} from './loanFields';

type LoanTexts = Record<LoanFieldName, string>;

interface LoanForm {
  fields: LoanFieldProps[];
  /** Null while any field is invalid. */
  terms: LoanTerms | null;
}

/** With a `price`, the down payment and the principal each follow an edit of the other. */
export function useLoanForm(price: number | undefined): LoanForm {
  const [texts, setTexts] = useState(() => getInitialTexts(price));

  function createField(
    name: LoanFieldName,
    rules: LoanFieldRules,
  ): LoanFieldProps {
    return {
      name,
      rules,
      text: texts[name],
      value: parseFieldText(texts[name], rules),
      onChangeText: text =>
        setTexts(current => ({
          ...current,
          ...getLinkedText(name, parseFieldText(text, rules), price),
          [name]: text,
        })),
    };
  }

  const principal = createField('principal', TERM_RULES.principal);
  const annualRate = createField('annualRate', TERM_RULES.annualRate);
  const months = createField('months', TERM_RULES.months);
  const downPayment =
    price === undefined
      ? undefined
      : createField('downPayment', getDownPaymentRules(price));

  return {
    fields: [downPayment, principal, annualRate, months].filter(
      field => field !== undefined,
    ),
    terms:
      downPayment?.value === null ||
      principal.value === null ||
      annualRate.value === null ||
      months.value === null
        ? null
        : {
            principal: principal.value,
            annualRate: annualRate.value,
            months: months.value,
          },
  };
}

function getInitialTexts(price: number | undefined): LoanTexts {
  const {principal, annualRate, months} = getDefaultLoanTerms(price);
  return {
    downPayment: formatRupees((price ?? principal) - principal),
    principal: formatRupees(principal),
    annualRate: String(annualRate),
    months: String(months),
  };
}

function getLinkedText(
  editedName: LoanFieldName,
  value: number | null,
  price: number | undefined,
): Partial<LoanTexts> {
  if (price === undefined || value === null) {
    return {};
  }
  // A loan may exceed the price, for example to cover accessories.
  const remainder = formatRupees(Math.max(0, price - value));
  switch (editedName) {
    case 'downPayment':
      return {principal: remainder};
    case 'principal':
      return {downPayment: remainder};
    default:
      return {};
  }
}
